import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, type Tone} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';

interface CaptionedButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  isFilled?: boolean;
}

/** A round icon above its label. The buttons of one row share its width. */
export function CaptionedButton({
  icon,
  label,
  tone = 'primary',
  isFilled,
  ...props
}: CaptionedButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <View style={[styles.circle, {backgroundColor: isFilled ? colors.fill : colors.tint}]}>
        <Icon name={icon} size={22} color={isFilled ? 'onFill' : tone} />
      </View>
      <AppText variant="caption" color="secondary" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: 6},
  circle: {
    width: 50,
    height: 50,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
