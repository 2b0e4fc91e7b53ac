import {joiResolver} from '@hookform/resolvers/joi';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type CalDavCredentials,
  calDavCredentialsSchema,
  ICLOUD_SERVER_URL,
  icsCredentialsSchema,
} from '../../../../core/calendar/schemas';
import {AppText} from '../../../components/AppText';
import {FormScreen} from '../../../components/FormScreen';
import {FormEmailField, FormPasswordField, FormTextField} from '../../../components/FormTextField';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {useCalendarRequest} from './useCalendarRequest';

export function CalendarConnectScreen({
  route,
  navigation,
}: ScreenProps<'CalendarConnect'>): ReactElement {
  const {t} = useTranslation();
  const {source, accountId} = route.params;
  const expiredAccount = useRecord('calendarAccounts', accountId);
  const [errorText, setErrorText] = useState<string | null>(null);
  const {sendRequest, isPending} = useCalendarRequest(setErrorText);
  const isFeed = source === 'ics';
  const isICloud = source === 'icloud';
  const url = isICloud ? ICLOUD_SERVER_URL : (expiredAccount?.serverUrl ?? '');
  const {control, handleSubmit, formState} = useForm<Partial<CalDavCredentials>>({
    defaultValues: isFeed ? {url} : {url, username: expiredAccount?.label ?? '', password: ''},
    resolver: joiResolver(isFeed ? icsCredentialsSchema : calDavCredentialsSchema),
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  async function connectAccount(credentials: Partial<CalDavCredentials>): Promise<void> {
    setErrorText(null);
    const account = await sendRequest('POST', '', {credentials, accountId});
    if (account) {
      showToast({text: t('calendar.accounts.connected')});
      const offersChoice = !accountId && account.calendars.length > 1 && navigation.isFocused();
      closeScreen(
        () =>
          offersChoice &&
          navigation.replace('CalendarAccount', {accountId: account.id, initialAccount: account}),
      );
    }
  }

  return (
    <FormScreen
      title={t(`calendar.sources.${source}`)}
      submitLabel={t('calendar.connect.submit')}
      isSubmitting={isPending}
      onSubmit={handleSubmit(connectAccount)}>
      <AppText color="secondary">{t(`calendar.connect.instructions.${source}`)}</AppText>
      {errorText !== null && <Notice text={errorText} />}
      {!isICloud && (
        <FormTextField
          control={control}
          name="url"
          icon="link-outline"
          label={t(isFeed ? 'calendar.connect.address' : 'calendar.connect.server')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!isFeed && (
        <>
          <FormEmailField
            control={control}
            name="username"
            icon="person-outline"
            autoComplete="username"
            label={t(isICloud ? 'calendar.connect.appleAccount' : 'calendar.connect.username')}
          />
          <FormPasswordField
            control={control}
            name="password"
            label={t(isICloud ? 'calendar.connect.appPassword' : 'common.password')}
          />
        </>
      )}
      <AppText variant="caption" color="secondary">
        {t('calendar.connect.privacy')}
      </AppText>
    </FormScreen>
  );
}
