import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildPingUpdateWrites} from '../../../core/contacts/pingWrites';
import {pingFormSchema, type PingFormValues} from '../../../core/contacts/schemas';
import {type Ping, PING_CHANNELS, type PingChannel} from '../../../core/contacts/types';
import {SPACING} from '../../../core/design/tokens';
import {Card, RowGroup} from '../../components/Card';
import {ContactAvatar} from '../../components/ContactAvatar';
import {ContactPickerRow} from '../../components/ContactPicker';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {Field} from '../../components/TextField';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {usePreference} from '../../hooks/usePreference';
import {useContacts, useRecord, useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {deletePing, logPings} from '../../redux/thunks/pingThunks';
import {saveWrites} from '../../redux/thunks/writeThunks';
import {OccurredAtRow} from '../interactions/OccurredAtRow';
import {CaptionedButton} from './CaptionedButton';
import {PING_ICONS} from './pingIcons';
import type {PingParams} from './routes';

function PingForm({ping, params}: {ping?: Ping; params: PingParams}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [lastChannel, setLastChannel] = usePreference<PingChannel>('pingChannel', 'message');
  const {control, handleSubmit, formState} = useForm<PingFormValues>({
    resolver: joiResolver(pingFormSchema),
    defaultValues: {
      contactIds: ping ? [ping.contactId] : (params.contactIds ?? []),
      channel: ping?.channel ?? params.channel ?? lastChannel,
      note: ping?.note ?? params.note ?? '',
      at: ping?.at ?? Date.now(),
    },
  });
  const {field: contactIdsField} = useController({control, name: 'contactIds'});
  const {field: channelField} = useController({control, name: 'channel'});
  const {field: atField} = useController({control, name: 'at'});
  const contacts = useContacts(contactIdsField.value);
  const closeScreen = useCloseScreen(Boolean(formState.dirtyFields.note));

  function savePing({channel, note, at}: PingFormValues): void {
    const fields = {channel, note: note || null, at};
    if (ping) {
      dispatch(saveWrites(records => buildPingUpdateWrites(records, user.id, ping, fields)));
    } else {
      setLastChannel(channel);
      dispatch(logPings(contacts, fields));
    }
  }

  return (
    <FormScreen
      title={t(ping ? 'contacts.ping.edit' : 'contacts.ping.title')}
      submitLabel={ping ? undefined : t('contacts.ping.log')}
      headerActions={
        ping && (
          <IconButton
            icon="trash-outline"
            label={t('contacts.ping.delete')}
            onPress={() => closeScreen(() => dispatch(deletePing(ping)))}
          />
        )
      }
      onSubmit={handleSubmit(values => closeScreen(() => savePing(values)))}>
      <Field error={formState.errors.contactIds && t('contacts.validation.pingContact')}>
        <RowGroup>
          {ping ? (
            contacts.map(contact => (
              <ListRow
                key={contact.id}
                leading={<ContactAvatar contact={contact} />}
                title={contact.name}
              />
            ))
          ) : (
            <ContactPickerRow
              isMultiple
              label={t('contacts.ping.who')}
              placeholder={t('contacts.picker.choose')}
              selectedIds={contactIdsField.value}
              onChange={contactIdsField.onChange}
            />
          )}
          <OccurredAtRow value={atField.value} onChange={atField.onChange} />
        </RowGroup>
      </Field>
      <Field label={t('contacts.ping.channel')}>
        <Card style={{paddingHorizontal: SPACING.tiny}}>
          <Row role="radiogroup" gap={0}>
            {PING_CHANNELS.map(channel => (
              <CaptionedButton
                key={channel}
                role="radio"
                aria-checked={channel === channelField.value}
                isFilled={channel === channelField.value}
                icon={PING_ICONS[channel]}
                label={t(`contacts.ping.channels.${channel}`)}
                onPress={() => channelField.onChange(channel)}
              />
            ))}
          </Row>
        </Card>
      </Field>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('contacts.ping.note')}
        placeholder={t('contacts.ping.notePlaceholder')}
      />
    </FormScreen>
  );
}

export function PingScreen({route: {params = {}}}: ScreenProps<'Ping'>): ReactElement {
  const ping = useRecord('pings', params.pingId);
  return params.pingId && !ping ? (
    <MissingRecordScreen collection="pings" />
  ) : (
    <PingForm ping={ping} params={params} />
  );
}
