import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Column} from '../../components/Layout';

/** Continues the native launch screen while the account loads. */
export function SplashScreen({isWaitingForNetwork}: {isWaitingForNetwork?: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column
      isFlexible
      gap={SPACING.screen}
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}>
      <BrandMark size={96} />
      {isWaitingForNetwork && (
        <AppText color="secondary" isCentered>
          {t('auth.waitingForNetwork')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: {alignItems: 'center', justifyContent: 'center', padding: 2 * SPACING.screen},
});
