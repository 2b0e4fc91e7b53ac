import isEmpty from 'lodash/isEmpty';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  buildInteractionDateWrites,
  MAX_INTERACTION_TITLE_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../../../core/interactions/interactionWrites';
import type {Interaction} from '../../../../core/interactions/types';
import {getFormChanges} from '../../../../core/records/formChanges';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {RowGroup} from '../../../components/Card';
import {FormScreen} from '../../../components/FormScreen';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {TextField} from '../../../components/TextField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {useAppDispatch} from '../../../redux/hooks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {OccurredAtRow} from '../OccurredAtRow';
import {useInteractionTitle} from '../useInteractionTitle';

function InteractionForm({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const defaultTitle = useInteractionTitle({...interaction, title: null});
  // Changes are relative to the values at mount, so an edit from another device is not reverted.
  const [initialValues] = useState(interaction);
  const [title, setTitle] = useState(interaction.title ?? '');
  const [notes, setNotes] = useState(interaction.notes);
  const [occurredAt, setOccurredAt] = useState(interaction.occurredAt);
  const changedFields = getFormChanges(initialValues, interaction, {
    title: title.trim() || null,
    notes,
    occurredAt,
  });
  const closeScreen = useCloseScreen(!isEmpty(changedFields));
  const isTooLong = notes.length > MAX_NOTES_LENGTH;

  function saveChanges(): void {
    dispatch(
      saveWrites(records => [
        buildUpdateWrite('interactions', interaction.id, changedFields),
        ...('occurredAt' in changedFields
          ? buildInteractionDateWrites(records, interaction, occurredAt)
          : []),
      ]),
    );
  }

  return (
    <FormScreen
      title={t('interactions.editTitle')}
      onSubmit={() => !isTooLong && closeScreen(saveChanges)}>
      <TextField
        label={t('common.title')}
        placeholder={defaultTitle}
        maxLength={MAX_INTERACTION_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <RowGroup>
        <OccurredAtRow value={occurredAt} onChange={setOccurredAt} />
      </RowGroup>
      <TextField
        multiline
        label={t('common.notes')}
        placeholder={t('common.addNote')}
        error={isTooLong ? t('validation.tooLong') : undefined}
        value={notes}
        onChangeText={setNotes}
      />
    </FormScreen>
  );
}

export function InteractionEditScreen({route}: ScreenProps<'InteractionEdit'>): ReactElement {
  const interaction = useRecord('interactions', route.params.interactionId);
  return interaction ? (
    <InteractionForm interaction={interaction} />
  ) : (
    <MissingRecordScreen collection="interactions" />
  );
}
