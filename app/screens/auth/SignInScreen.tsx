import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Credentials, signInSchema} from '../../../core/account/schemas';
import {Button} from '../../components/Button';
import {FormEmailField, FormPasswordField} from '../../components/FormTextField';
import {Row, Spacer} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {useRuntime} from '../../context/RuntimeContext';
import type {AuthScreenProps} from '../../navigation/types';
import {AuthFooter, AuthLayout} from './AuthLayout';
import {SocialButtons} from './SocialButtons';
import {useAuthRequest} from './useAuthRequest';

export function SignInScreen({navigation}: AuthScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const request = useAuthRequest();
  const {control, handleSubmit, getValues, setFocus} = useForm<Credentials>({
    resolver: joiResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submitForm = handleSubmit(credentials =>
    request.runRequest('password', () => auth.signIn(credentials)),
  );

  return (
    <AuthLayout title={t('common.appName')} message={t('auth.tagline')}>
      <FormEmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Row>
        <Spacer />
        <TextLink
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', {email: getValues('email')})}
        />
      </Row>
      {request.errorText !== null && <Notice text={request.errorText} />}
      <Button
        label={t('auth.signIn')}
        isLoading={request.pendingName === 'password'}
        onPress={submitForm}
      />
      <SocialButtons request={request} />
      <AuthFooter
        question={t('auth.newHere')}
        label={t('auth.createAnAccount')}
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthLayout>
  );
}
