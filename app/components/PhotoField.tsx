import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isValidPhoto} from '../../core/contacts/photos';
import {RADII} from '../../core/design/tokens';
import {useDevice} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import type {PhotoSource} from '../device/contactServices';
import {useSheet} from '../hooks/useSheet';
import {ActionSheet} from './ActionSheet';
import {Avatar} from './Avatar';
import {Icon} from './Icon';
import {showToast} from './Toast';
import {Touchable} from './Touchable';

const AVATAR_SIZE = 96;

interface PhotoFieldProps {
  id: string;
  name: string;
  imageUri: string | null;
  /** `dataUri` is null when the owner removes the photo. */
  onChange: (dataUri: string | null) => void;
}

/** An avatar that takes a photo from the camera or the library. */
export function PhotoField({id, name, imageUri, onChange}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const device = useDevice();
  const sheet = useSheet();
  const label = t(imageUri ? 'contacts.photo.change' : 'contacts.photo.add');

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await device.pickPhoto(source);
    if (result.status === 'picked' && isValidPhoto(result.dataUri)) {
      onChange(result.dataUri);
    } else if (result.status === 'denied') {
      const action = {label: t('common.openSettings'), onPress: device.permissions.openSettings};
      showToast({text: t('contacts.photo.denied'), tone: 'error', action});
    } else if (result.status !== 'cancelled') {
      showToast({text: t('contacts.photo.failed'), tone: 'error'});
    }
  }

  return (
    <>
      <Touchable aria-label={label} onPress={sheet.open} style={styles.field}>
        {imageUri || name.trim() ? (
          <Avatar id={id} name={name} imageUri={imageUri} size={AVATAR_SIZE} />
        ) : (
          <View style={[styles.circle, styles.placeholder, {backgroundColor: colors.tint}]}>
            <Icon name="person" size={40} />
          </View>
        )}
        <View
          style={[
            styles.circle,
            styles.badge,
            {backgroundColor: colors.fill, borderColor: colors.background},
          ]}>
          <Icon name="camera" size={16} color="onFill" />
        </View>
      </Touchable>
      <ActionSheet
        sheet={sheet}
        title={label}
        actions={[
          {icon: 'camera', title: t('contacts.photo.camera'), onPress: () => pickPhoto('camera')},
          {icon: 'images', title: t('contacts.photo.library'), onPress: () => pickPhoto('library')},
          imageUri !== null && {
            icon: 'trash',
            tone: 'error',
            title: t('contacts.photo.remove'),
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {alignSelf: 'center'},
  circle: {borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center'},
  placeholder: {width: AVATAR_SIZE, height: AVATAR_SIZE},
  badge: {position: 'absolute', right: -4, bottom: -2, width: 36, height: 36, borderWidth: 3},
});
