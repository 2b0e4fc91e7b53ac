import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {formatRole} from '../../../core/card/presentation';
import type {CardFields} from '../../../core/card/types';
import {RADII, SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {HighlightCard} from '../../components/Gradient';
import {Column} from '../../components/Layout';
import {PhotoField} from '../../components/PhotoField';
import {useTheme} from '../../context/ThemeContext';
import {useUser} from '../../hooks/useRecord';
import {useCardTranslator} from './useCardTranslator';

export interface CardFaceProps extends Pick<ViewProps, 'style' | 'children'> {
  fields: Pick<CardFields, 'name' | 'title' | 'company'>;
  imageUri: string | null;
  /** Makes the photo editable. */
  onPhotoChange?: (dataUri: string | null) => void;
}

/** The photo, name and role on the gradient, above any children. */
export function CardFace({
  fields,
  imageUri,
  onPhotoChange,
  style,
  children,
}: CardFaceProps): ReactElement {
  const {colors} = useTheme();
  const {id} = useUser();
  const role = formatRole(fields, useCardTranslator());
  return (
    <HighlightCard style={[styles.card, style]}>
      <Column gap={2} style={styles.identity}>
        {onPhotoChange ? (
          <PhotoField id={id} name={fields.name} imageUri={imageUri} onChange={onPhotoChange} />
        ) : (
          <View style={[styles.avatarRing, {backgroundColor: colors.onFill}]}>
            <Avatar id={id} name={fields.name} imageUri={imageUri} size={64} />
          </View>
        )}
        <AppText variant="title" color="onFill" isCentered numberOfLines={3} style={styles.name}>
          {fields.name}
        </AppText>
        {role !== '' && (
          <AppText color="onFill" isCentered>
            {role}
          </AppText>
        )}
      </Column>
      {children}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: SPACING.screen, gap: SPACING.card},
  identity: {alignSelf: 'stretch'},
  avatarRing: {alignSelf: 'center', padding: 3, borderRadius: RADII.pill},
  name: {marginTop: 6},
});
