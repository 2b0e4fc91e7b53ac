import {Children, Fragment, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';

export function Card({style, ...props}: ViewProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, styles.padded, {backgroundColor: colors.card}, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

/** A card of a few `ListRow`s with dividers between them. Long lists use `CardList`. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={[styles.card, {backgroundColor: colors.card}]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card},
  padded: {padding: SPACING.card, gap: SPACING.gap},
  divider: {height: 1, marginHorizontal: SPACING.card},
});
