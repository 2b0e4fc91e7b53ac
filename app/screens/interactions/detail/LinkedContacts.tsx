import difference from 'lodash/difference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Contact} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {buildContactLinkWrites} from '../../../../core/interactions/interactionWrites';
import type {Interaction} from '../../../../core/interactions/types';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {ActionSheet} from '../../../components/ActionSheet';
import {Chip} from '../../../components/Chip';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {ContactPicker} from '../../../components/ContactPicker';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Layout';
import {useContacts} from '../../../hooks/useRecord';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch} from '../../../redux/hooks';
import {saveWrites} from '../../../redux/thunks/writeThunks';

interface SuggestionProps {
  interaction: Interaction;
  contact: Contact;
  onLink: () => void;
}

function ContactSuggestion({interaction, contact, onLink}: SuggestionProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const {id, name} = contact;

  function dismissSuggestion(): void {
    dispatch(
      saveWrites([
        buildUpdateWrite(
          'interactions',
          interaction.id,
          {},
          {arrayUnion: {dismissedContactIds: [id]}},
        ),
      ]),
    );
  }

  return (
    <>
      <Chip isSuggestion label={t('interactions.suggestion.chip', {name})} onPress={sheet.open} />
      <ActionSheet
        sheet={sheet}
        actions={[
          {
            leading: <ContactAvatar contact={contact} />,
            title: t('interactions.suggestion.link', {name}),
            subtitle: t(`interactions.suggestion.reasons.${interaction.suggestionReasons[id]}`),
            onPress: onLink,
          },
          {
            icon: 'close',
            tone: 'secondary',
            title: t('interactions.suggestion.dismiss'),
            onPress: dismissSuggestion,
          },
        ]}
      />
    </>
  );
}

export function LinkedContacts({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pickerSheet = useSheet();
  const {contactIds, suggestedContactIds, dismissedContactIds} = interaction;
  const linkedContacts = useContacts(contactIds);
  const suggestedContacts = difference(
    useContacts(difference(suggestedContactIds, dismissedContactIds)),
    linkedContacts,
  ).filter(({id}) => suggestedContactIds.includes(id));

  function linkContacts(nextIds: string[]): void {
    dispatch(saveWrites(records => buildContactLinkWrites(records, interaction, nextIds)));
  }

  return (
    <Row gap={SPACING.small} isWrapping>
      {linkedContacts.map(contact => (
        <Chip
          key={contact.id}
          label={contact.name}
          leading={<ContactAvatar contact={contact} size={26} />}
          onPress={pickerSheet.open}
        />
      ))}
      {linkedContacts.length === 0 ? (
        <Chip label={t('interactions.linkPeople')} trailingIcon="add" onPress={pickerSheet.open} />
      ) : (
        <IconButton
          icon="people-outline"
          label={t('interactions.changePeople')}
          size={36}
          onPress={pickerSheet.open}
        />
      )}
      {suggestedContacts.map(contact => (
        <ContactSuggestion
          key={contact.id}
          interaction={interaction}
          contact={contact}
          onLink={() => linkContacts([...contactIds, contact.id])}
        />
      ))}
      <ContactPicker
        isMultiple
        sheet={pickerSheet}
        title={t('interactions.linkPeople')}
        selectedIds={contactIds}
        onChange={linkContacts}
      />
    </Row>
  );
}
