import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {useRuntime} from '../../context/RuntimeContext';
import {useTheme} from '../../context/ThemeContext';
import type {SocialProvider} from '../../device/systemServices';
import type {AuthRequest} from './useAuthRequest';

export function SocialButtons({request}: {request: AuthRequest}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {auth, device} = useRuntime();
  const line = <View style={[styles.line, {backgroundColor: colors.divider}]} />;

  async function signIn(provider: SocialProvider): Promise<void> {
    const credential = await device.socialSignIn.authorize(provider);
    if (credential) {
      await auth.signInWithProvider(provider, credential);
    }
  }

  if (device.socialSignIn.providers.length === 0) {
    return null;
  }
  return (
    <>
      <Row>
        {line}
        <AppText variant="caption" color="secondary">
          {t('auth.or')}
        </AppText>
        {line}
      </Row>
      {device.socialSignIn.providers.map(provider => (
        <Button
          key={provider}
          variant="tinted"
          icon={`logo-${provider}`}
          label={t(`auth.continueWith.${provider}`)}
          isLoading={request.pendingName === provider}
          onPress={() => request.runRequest(provider, () => signIn(provider))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({line: {flex: 1, height: 1}});
