import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../../core/contacts/phones';
import {webUrlSchema} from '../../../../core/contacts/schemas';
import {AppText} from '../../../components/AppText';
import {Card, RowGroup} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../context/RuntimeContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectContactRecords} from '../../../redux/selectors/contactSelectors';
import {setCircle} from '../../../redux/thunks/contactThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {CircleRow} from '../CircleSheet';
import {ImportantDateRow} from '../ImportantDateRow';
import {OUTREACH_ICONS, type OutreachProps} from './ContactActions';

/** A long press copies `title`. */
function AddressRow(props: ListRowProps): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();

  function copyAddress(): void {
    device.copyText(props.title);
    showToast({text: t('contacts.about.copied')});
  }

  return <ListRow trailing={null} onLongPress={copyAddress} {...props} />;
}

function ProfileLinkRow({profileUrl}: {profileUrl: string}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  // An imported link can have any scheme, and only a web address may be opened.
  const {value: webUrl, error} = webUrlSchema.validate(profileUrl);

  function openProfile(): void {
    device.openUrl(webUrl).catch(() => showToast({text: t('contacts.outreach.failed')}));
  }

  return (
    <AddressRow
      icon="link"
      title={profileUrl.replace(/^https?:\/\/(www\.)?/, '')}
      subtitle={t('contacts.fields.profileUrl')}
      trailing={!error && <Icon name="open-outline" size={18} color="secondary" />}
      onPress={error ? undefined : openProfile}
    />
  );
}

export function AboutPanel({contact, onOutreach}: OutreachProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {formatDay} = useFormatters();
  const {importantDates} = useAppSelector(state => selectContactRecords(state, contact.id));
  const {phones, emails, profileUrl, notes} = contact;
  const openEditor = (): void => navigation.navigate('ContactEdit', {contactId: contact.id});
  return (
    <>
      <RowGroup>
        {phones.map(phone => (
          <AddressRow
            key={phone}
            icon={OUTREACH_ICONS.tel}
            title={formatPhone(phone)}
            subtitle={t('contacts.fields.phones')}
            onPress={() => onOutreach('tel', phone)}
            control={
              <IconButton
                icon={OUTREACH_ICONS.sms}
                size={36}
                label={t('contacts.outreach.sms')}
                onPress={() => onOutreach('sms', phone)}
              />
            }
          />
        ))}
        {emails.map(email => (
          <AddressRow
            key={email}
            icon={OUTREACH_ICONS.mailto}
            title={email}
            subtitle={t('contacts.fields.emails')}
            onPress={() => onOutreach('mailto', email)}
          />
        ))}
        {profileUrl !== null && <ProfileLinkRow profileUrl={profileUrl} />}
        {phones.length + emails.length === 0 && (
          <ListRow icon="add" title={t('contacts.about.addAddress')} onPress={openEditor} />
        )}
      </RowGroup>
      <RowGroup>
        <CircleRow
          value={contact.circle}
          onChange={circle => dispatch(setCircle([contact], circle))}
        />
        {sortBy(importantDates, 'month', 'day').map(date => (
          <ImportantDateRow key={date.id} date={date} onPress={openEditor} />
        ))}
      </RowGroup>
      <SectionHeader
        title={t('common.notes')}
        action={{
          label: t(notes ? 'contacts.about.editNotes' : 'common.addNote'),
          onPress: openEditor,
        }}
      />
      <Card>
        <AppText selectable color={notes ? 'text' : 'secondary'}>
          {notes || t('contacts.fields.notesPlaceholder')}
        </AppText>
      </Card>
      <AppText variant="caption" color="secondary" isCentered>
        {joinLabels(t(`contacts.about.sources.${contact.source}`), formatDay(contact.createdAt))}
      </AppText>
    </>
  );
}
