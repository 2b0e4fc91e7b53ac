import {joiResolver} from '@hookform/resolvers/joi';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {passwordResetSchema} from '../../../core/account/schemas';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormEmailField} from '../../components/FormTextField';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import type {AuthScreenProps} from '../../navigation/types';
import {AuthLayout} from './AuthLayout';
import {useAuthRequest} from './useAuthRequest';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const {t, i18n} = useTranslation();
  const {auth} = useRuntime();
  const request = useAuthRequest();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {control, handleSubmit} = useForm<{email: string}>({
    resolver: joiResolver(passwordResetSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit(({email}) =>
    request.runRequest('reset', async () => {
      await auth.sendPasswordReset(email, i18n.language);
      setRecipient(email);
    }),
  );

  if (recipient) {
    return (
      <Screen>
        <StackHeader />
        <EmptyState
          icon="mail"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSentMessage', {email: recipient})}>
          <Button label={t('auth.backToSignIn')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AuthLayout title={t('auth.resetTitle')} message={t('auth.resetMessage')}>
      <FormEmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {request.errorText !== null && <Notice text={request.errorText} />}
      <Button
        label={t('auth.sendResetLink')}
        isLoading={request.pendingName !== null}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
