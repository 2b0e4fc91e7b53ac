import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type PasswordChange, passwordChangeSchema} from '../../../core/account/schemas';
import {Button} from '../../components/Button';
import {FormPasswordField} from '../../components/FormTextField';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {REAUTHENTICATION_ERROR_KEYS, useAuthRequest} from '../auth/useAuthRequest';
import {PasswordResetLink} from './PasswordResetLink';
import {SettingsIntro} from './SettingsIntro';

export function PasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const request = useAuthRequest(REAUTHENTICATION_ERROR_KEYS);
  const {control, handleSubmit, setFocus, formState} = useForm<PasswordChange>({
    resolver: joiResolver(passwordChangeSchema),
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
  });
  const closeScreen = useCloseScreen(formState.isDirty);
  const submitForm = handleSubmit(({currentPassword, newPassword}) =>
    request.runRequest('change', async () => {
      await auth.reauthenticateWithPassword(currentPassword);
      await auth.changePassword(newPassword);
      closeScreen(() => showToast({text: t('settings.password.changed')}));
    }),
  );

  return (
    <Screen>
      <StackHeader title={t('settings.password.title')} />
      <ScrollContent>
        <SettingsIntro
          icon="key"
          title={t('settings.password.heading')}
          message={t('settings.password.message')}
        />
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordResetLink request={request} />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t('settings.password.new')}
          placeholder={t('auth.passwordHint')}
          autoComplete="new-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        <FormPasswordField
          control={control}
          name="repeatedPassword"
          label={t('settings.password.repeated')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
      <BottomBar>
        {request.errorText !== null && <Notice text={request.errorText} />}
        <Button
          label={t('settings.password.submit')}
          isLoading={request.pendingName === 'change'}
          onPress={submitForm}
        />
      </BottomBar>
    </Screen>
  );
}
