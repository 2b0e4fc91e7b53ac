import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, SPACING, type Tone} from '../../core/design/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** Shorthand for an `IconTile` as `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A string is drawn as a caption. A pressable row without `trailing` shows a chevron. */
  trailing?: ReactNode;
  /** A button or switch at the end. It stays outside the row's own press area. */
  control?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  control,
  children,
  ...props
}: ListRowProps): ReactElement {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined && !control;
  return (
    <Row gap={0}>
      <Container
        style={[styles.row, Boolean(children) && styles.topAligned]}
        {...(props as object)}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column gap={6} isFlexible>
          <Row style={styles.summary}>
            <Column gap={0} isFlexible>
              <AppText variant="strong" color={titleColor} numberOfLines={2}>
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="caption" color="secondary" numberOfLines={subtitleLineCount}>
                  {subtitle}
                </AppText>
              )}
            </Column>
            {typeof trailing === 'string' ? (
              <AppText variant="caption" color="secondary">
                {trailing}
              </AppText>
            ) : (
              trailing
            )}
            {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
          </Row>
          {children}
        </Column>
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  topAligned: {alignItems: 'flex-start'},
  summary: {minHeight: 40},
  control: {paddingRight: SPACING.card},
});
