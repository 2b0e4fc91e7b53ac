import union from 'lodash/union';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildContactMergeWrites, canMergeContacts} from '../../../core/contacts/mergeContacts';
import {formatPhone} from '../../../core/contacts/phones';
import type {Contact} from '../../../core/contacts/types';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ContactAvatar} from '../../components/ContactAvatar';
import {FormScreen} from '../../components/FormScreen';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useContactLabels} from '../../hooks/useContactLabels';
import {useContacts} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectContactRecords} from '../../redux/selectors/contactSelectors';
import {saveWrites} from '../../redux/thunks/writeThunks';

const COUNTED_COLLECTIONS = ['interactions', 'pings', 'tasks', 'importantDates'] as const;

function MergePreview({target, source}: {target: Contact; source: Contact}): ReactElement {
  const {t} = useTranslation();
  const targetRecords = useAppSelector(state => selectContactRecords(state, target.id));
  const sourceRecords = useAppSelector(state => selectContactRecords(state, source.id));
  const counts = COUNTED_COLLECTIONS.flatMap(collection => {
    const count = union<object>(targetRecords[collection], sourceRecords[collection]).length;
    return count > 0 ? t(`contacts.merge.counts.${collection}`, {count}) : [];
  });
  const rows = [
    ['call', 'contacts.fields.phones', union(target.phones, source.phones).map(formatPhone)],
    ['mail', 'contacts.fields.emails', union(target.emails, source.emails)],
    ['pricetag', 'contacts.tags.title', union(target.tags, source.tags)],
    ['time', 'contacts.timeline.history', counts],
  ] as const;
  return (
    <RowGroup>
      {rows.map(([icon, titleKey, values]) => (
        <ListRow
          key={icon}
          icon={icon}
          title={t(titleKey)}
          subtitle={values.join(', ') || t('contacts.merge.none')}
          subtitleLineCount={4}
        />
      ))}
    </RowGroup>
  );
}

function MergeForm({contacts}: {contacts: Contact[]}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const closeScreen = useCloseScreen(false);
  const {formatRole} = useContactLabels();
  const [targetIndex, setTargetIndex] = useState(0);
  const [target, source] = [contacts[targetIndex], contacts[1 - targetIndex]];

  function saveMerge(): void {
    dispatch(saveWrites(records => buildContactMergeWrites(records, target, source, Date.now())));
    showToast({text: t('contacts.merge.done')});
  }

  async function confirmMerge(): Promise<void> {
    if (!canMergeContacts(target, source)) {
      showToast({text: t('contacts.merge.tooLarge'), tone: 'error'});
    } else if (await requestConfirmation(t('contacts.merge.confirm', {returnObjects: true}))) {
      closeScreen(saveMerge);
    }
  }

  return (
    <FormScreen
      title={t('contacts.merge.title')}
      submitLabel={t('contacts.merge.title')}
      onSubmit={confirmMerge}>
      <SectionHeader title={t('contacts.merge.question')} />
      <RowGroup>
        {contacts.map((contact, index) => (
          <ListRow
            key={contact.id}
            role="radio"
            aria-checked={index === targetIndex}
            leading={<ContactAvatar contact={contact} />}
            title={contact.name}
            subtitle={formatRole(contact) || contact.emails[0]}
            trailing={
              <Icon name={`radio-button-${index === targetIndex ? 'on' : 'off'}`} size={24} />
            }
            onPress={() => setTargetIndex(index)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondary">
        {t('contacts.merge.explanation')}
      </AppText>
      {Boolean(target.photoUrl && source.photoUrl) && (
        <Notice tone="warning" icon="image" text={t('contacts.merge.twoPhotos')} />
      )}
      <SectionHeader title={t('contacts.merge.result')} />
      <MergePreview target={target} source={source} />
    </FormScreen>
  );
}

export function ContactMergeScreen({route}: ScreenProps<'ContactMerge'>): ReactElement {
  const contacts = useContacts(route.params.contactIds);
  return contacts.length === 2 ? (
    <MergeForm contacts={contacts} />
  ) : (
    <MissingRecordScreen collection="contacts" />
  );
}
