import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectUnreadNotificationIds} from '../../redux/selectors/notificationSelectors';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const count = useAppSelector(state => selectUnreadNotificationIds(state).length);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.titleWithUnread', {count}) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[
            styles.badge,
            {backgroundColor: colors.dangerFill, borderColor: colors.background},
          ]}>
          <AppText variant="badge" color="onFill" allowFontScaling={false} isTabular>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
