import {useNavigation} from '@react-navigation/native';
import union from 'lodash/union';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {buildContactLinkWrites} from '../../../../core/interactions/interactionWrites';
import {buildSpeakerWrite, getAssignedSpeaker} from '../../../../core/interactions/transcript';
import {
  type Interaction,
  OWNER_SPEAKER,
  type TranscriptSegment,
} from '../../../../core/interactions/types';
import {Divider} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {ContactPicker} from '../../../components/ContactPicker';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Quote} from '../../../components/Quote';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/RuntimeContext';
import {useContacts} from '../../../hooks/useRecord';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch} from '../../../redux/hooks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {formatSpeakerLabel} from './speakerLabel';

interface SegmentMenuProps {
  interaction: Interaction;
  segment: TranscriptSegment;
  onClose: () => void;
}

export function SegmentMenu({interaction, segment, onClose}: SegmentMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const sheet = useSheet('open');
  const pickerSheet = useSheet();
  const contacts = useContacts(interaction.contactIds);
  const [scope, setScope] = useState<'segment' | 'label'>(segment.speaker ? 'label' : 'segment');
  const currentSpeakerId = getAssignedSpeaker(interaction.speakerAssignments, segment);
  const source = {interactionId: interaction.id, startMs: segment.startMs, text: segment.text};

  function closeMenu(afterClose?: () => void): void {
    sheet.close(() => {
      onClose();
      afterClose?.();
    });
  }

  /** Choosing the current speaker again clears it. A contact who speaks also becomes linked. */
  function assignSpeaker(speakerId: string): void {
    const isUnlinkedContact =
      speakerId !== OWNER_SPEAKER && !interaction.contactIds.includes(speakerId);
    dispatch(
      saveWrites(records => [
        buildSpeakerWrite(
          interaction.id,
          segment,
          scope,
          speakerId === currentSpeakerId ? null : speakerId,
        ),
        ...(isUnlinkedContact
          ? buildContactLinkWrites(records, interaction, union(interaction.contactIds, [speakerId]))
          : []),
      ]),
    );
    closeMenu();
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('transcript.whoSaidThis')}
      layout="rows"
      onDismiss={() => closeMenu()}>
      <Column style={styles.speakers}>
        <Quote text={segment.text} />
        {segment.speaker !== '' && (
          <SegmentedControl
            isInset
            options={[
              {
                value: 'label',
                label: t('transcript.wholeLabel', {
                  speaker: formatSpeakerLabel(segment.speaker, t),
                }),
              },
              {value: 'segment', label: t('transcript.onlySegment')},
            ]}
            value={scope}
            onChange={setScope}
          />
        )}
        <Row gap={SPACING.small} isWrapping>
          <Chip
            label={t('common.me')}
            isSelected={currentSpeakerId === OWNER_SPEAKER}
            onPress={() => assignSpeaker(OWNER_SPEAKER)}
          />
          {contacts.map(contact => (
            <Chip
              key={contact.id}
              label={contact.name}
              leading={<ContactAvatar contact={contact} size={26} />}
              isSelected={currentSpeakerId === contact.id}
              onPress={() => assignSpeaker(contact.id)}
            />
          ))}
          <Chip label={t('transcript.someoneElse')} trailingIcon="add" onPress={pickerSheet.open} />
        </Row>
      </Column>
      <Divider />
      <ListRow
        icon="create"
        title={t('transcript.correctText')}
        onPress={() => closeMenu(() => navigation.navigate('SegmentEdit', source))}
      />
      <ListRow
        icon="checkbox"
        tone="warning"
        title={t('transcript.makeTask')}
        onPress={() =>
          closeMenu(() => navigation.navigate('TaskEdit', {source, contactId: contacts[0]?.id}))
        }
      />
      <ListRow
        icon="copy"
        tone="accent"
        title={t('common.copy')}
        trailing={null}
        onPress={() => closeMenu(() => device.copyText(segment.text))}
      />
      <ContactPicker
        sheet={pickerSheet}
        title={t('transcript.whoSaidThis')}
        selectedIds={[]}
        onChange={([contactId]) => assignSpeaker(contactId)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  speakers: {paddingHorizontal: SPACING.card, paddingBottom: SPACING.card},
});
