import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getAvatarColor, getInitials} from '../../core/design/avatars';
import {RADII} from '../../core/design/tokens';
import {AppText} from './AppText';

interface AvatarProps {
  /** Selects the colour. */
  id: string;
  name: string;
  size?: number;
  imageUri?: string | null;
}

export function Avatar({id, name, size = 40, imageUri}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor: getAvatarColor(id)}]}>
      {imageUri ? (
        <Image source={{uri: imageUri}} style={{width: size, height: size}} />
      ) : (
        <AppText
          variant="strong"
          color="onFill"
          allowFontScaling={false}
          style={{fontSize: size * 0.37, lineHeight: size * 0.5}}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
