import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Spacer} from '../../components/Layout';
import {TextLink} from '../../components/TextLink';
import {showToast} from '../../components/Toast';
import {useSession} from '../../context/SessionContext';
import type {AuthRequest} from '../auth/useAuthRequest';

/** For a signed-in owner who is asked for a forgotten password. */
export function PasswordResetLink({request}: {request: AuthRequest}): ReactElement {
  const {t, i18n} = useTranslation();
  const {auth, account} = useSession();

  async function sendResetLink(): Promise<void> {
    await auth.sendPasswordReset(account.email, i18n.language);
    showToast({text: t('settings.password.resetSent', {email: account.email})});
  }

  return (
    <Row>
      <Spacer />
      <TextLink
        label={t('auth.forgotPassword')}
        onPress={() => request.runRequest('reset', sendResetLink)}
      />
    </Row>
  );
}
