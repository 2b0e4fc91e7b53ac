import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {profileSchema} from '../../../core/account/schemas';
import {RowGroup} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {ListRow} from '../../components/ListRow';
import {OwnerAvatar} from '../../components/OwnerAvatar';
import {SectionHeader} from '../../components/SectionHeader';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';
import {useSignInMethods} from './useSignInMethods';

export function ProfileScreen({navigation}: ScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {name, email} = useUser();
  const methodNames = useSignInMethods().map(method => t(`settings.profile.methods.${method}`));
  const {control, handleSubmit, formState} = useForm<{name: string}>({
    resolver: joiResolver(profileSchema),
    defaultValues: {name},
  });
  const closeScreen = useCloseScreen(formState.isDirty);
  const submitForm = handleSubmit(fields => closeScreen(() => dispatch(updateUser(fields))));

  return (
    <FormScreen title={t('settings.profile.title')} onSubmit={submitForm}>
      <RowGroup>
        <ListRow
          leading={<OwnerAvatar size={56} />}
          title={t('settings.profile.card')}
          subtitle={t('settings.profile.cardHint')}
          onPress={() => navigation.navigate('CardEdit')}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SectionHeader title={t('settings.profile.signIn')} />
      <RowGroup>
        <ListRow icon="mail" title={methodNames.join(', ')} subtitle={email} />
      </RowGroup>
    </FormScreen>
  );
}
