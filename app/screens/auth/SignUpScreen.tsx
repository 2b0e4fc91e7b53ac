import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Registration, signUpSchema} from '../../../core/account/schemas';
import {Button} from '../../components/Button';
import {FormEmailField, FormPasswordField, FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../context/RuntimeContext';
import type {AuthScreenProps} from '../../navigation/types';
import {AuthFooter, AuthLayout} from './AuthLayout';
import {LegalLinks} from './LegalLinks';
import {SocialButtons} from './SocialButtons';
import {useAuthRequest} from './useAuthRequest';

export function SignUpScreen({navigation}: AuthScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const request = useAuthRequest();
  const {control, handleSubmit, setFocus} = useForm<Registration>({
    resolver: joiResolver(signUpSchema),
    defaultValues: {name: '', email: '', password: ''},
  });
  const submitForm = handleSubmit(registration =>
    request.runRequest('password', () => auth.signUp(registration)),
  );

  return (
    <AuthLayout title={t('auth.signUpTitle')} message={t('auth.signUpMessage')}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormEmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        placeholder={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {request.errorText !== null && <Notice text={request.errorText} />}
      <Button
        label={t('auth.createAccount')}
        isLoading={request.pendingName === 'password'}
        onPress={submitForm}
      />
      <SocialButtons request={request} />
      <LegalLinks />
      <AuthFooter
        question={t('auth.alreadyRegistered')}
        label={t('auth.signIn')}
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
