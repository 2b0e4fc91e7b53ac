import noop from 'lodash/noop';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useSession} from '../../context/SessionContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {getApiErrorText} from '../../utils/apiErrorText';

/** Shows only while the server reports that the owner's address is unverified. */
export function EmailVerificationPrompt(): ReactElement | null {
  const {t} = useTranslation();
  const {api, account} = useSession();
  const [isVerified, setIsVerified] = useState(true);
  useForegroundEffect(
    useCallback(
      () =>
        api
          .request<{isVerified: boolean}>('GET', '/email-verification')
          .then(response => setIsVerified(response.isVerified), noop),
      [api],
    ),
  );

  async function requestLink(): Promise<void> {
    try {
      await api.request('POST', '/email-verification');
      showToast({text: t('notifications.verification.sent', {email: account.email})});
    } catch (error) {
      showToast({text: getApiErrorText(error, t), tone: 'error'});
    }
  }

  return isVerified ? null : (
    <RowGroup>
      <ListRow
        icon="mail-unread"
        tone="warning"
        title={t('notifications.verification.title')}
        subtitle={t('notifications.verification.subtitle')}
        onPress={requestLink}
      />
    </RowGroup>
  );
}
