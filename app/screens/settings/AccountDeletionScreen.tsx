import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createDeletionSchema, type DeletionConfirmation} from '../../../core/account/schemas';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {FormPasswordField, FormTextField} from '../../components/FormTextField';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {deleteAccount} from '../../redux/thunks/deletionThunks';
import {REAUTHENTICATION_ERROR_KEYS, useAuthRequest} from '../auth/useAuthRequest';
import {PasswordResetLink} from './PasswordResetLink';
import {SettingsIntro} from './SettingsIntro';
import {useSignInMethods} from './useSignInMethods';

export function AccountDeletionScreen({navigation}: ScreenProps<'AccountDeletion'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {auth, device} = useRuntime();
  const request = useAuthRequest(REAUTHENTICATION_ERROR_KEYS);
  const signInMethods = useSignInMethods();
  // Apple is listed first, and only its prompt yields the code that revokes its authorization.
  const provider = device.socialSignIn.providers.find(name => signInMethods.includes(name));
  const word = t('settings.deletion.word');
  const {control, handleSubmit} = useForm<DeletionConfirmation>({
    resolver: joiResolver(createDeletionSchema(word, !provider)),
    defaultValues: {confirmation: '', password: ''},
  });

  async function reauthenticateAndDelete(password: string): Promise<void> {
    if (!provider) {
      await auth.reauthenticateWithPassword(password);
      await dispatch(deleteAccount());
      return;
    }
    const credential = await device.socialSignIn.authorize(provider);
    if (credential) {
      await auth.reauthenticateWithProvider(provider, credential);
      await dispatch(deleteAccount(credential.authorizationCode));
    }
  }

  const submitForm = handleSubmit(({password}) =>
    request.runRequest('delete', () => reauthenticateAndDelete(password)),
  );

  return (
    <Screen>
      <StackHeader title={t('settings.deletion.title')} />
      <ScrollContent>
        <SettingsIntro
          icon="warning"
          tone="error"
          title={t('settings.deletion.heading')}
          message={t('settings.deletion.message')}
        />
        <RowGroup>
          <ListRow
            icon="download"
            title={t('settings.deletion.exportFirst')}
            subtitle={t('settings.export.hint')}
            onPress={() => navigation.navigate('Export')}
          />
        </RowGroup>
        <FormTextField
          control={control}
          name="confirmation"
          label={t('settings.deletion.confirmation', {word})}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {provider ? (
          <Notice
            icon={`logo-${provider}`}
            tone="primary"
            text={t('settings.deletion.providerHint', {
              provider: t(`settings.profile.methods.${provider}`),
            })}
          />
        ) : (
          <>
            <FormPasswordField control={control} name="password" autoComplete="current-password" />
            <PasswordResetLink request={request} />
          </>
        )}
      </ScrollContent>
      <BottomBar>
        {request.errorText !== null && <Notice text={request.errorText} />}
        <Button
          variant="danger"
          label={t('settings.deletion.submit')}
          isLoading={request.pendingName === 'delete'}
          onPress={submitForm}
        />
      </BottomBar>
    </Screen>
  );
}
