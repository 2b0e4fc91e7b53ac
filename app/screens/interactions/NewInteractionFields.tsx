import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_INTERACTION_TITLE_LENGTH} from '../../../core/interactions/interactionWrites';
import type {Interaction} from '../../../core/interactions/types';
import {RowGroup} from '../../components/Card';
import {ContactPickerRow} from '../../components/ContactPicker';
import {LanguageRow} from '../../components/LanguagePicker';
import {TextField} from '../../components/TextField';
import {OccurredAtRow} from './OccurredAtRow';

export interface NewInteractionValues extends Pick<
  Interaction,
  'occurredAt' | 'contactIds' | 'language'
> {
  title: string;
}

interface NewInteractionFieldsProps {
  values: NewInteractionValues;
  onChange: (values: NewInteractionValues) => void;
}

export function NewInteractionFields({values, onChange}: NewInteractionFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('common.title')}
        placeholder={t('interactions.titlePlaceholder')}
        maxLength={MAX_INTERACTION_TITLE_LENGTH}
        value={values.title}
        onChangeText={title => onChange({...values, title})}
      />
      <RowGroup>
        <OccurredAtRow
          value={values.occurredAt}
          onChange={occurredAt => onChange({...values, occurredAt})}
        />
        <ContactPickerRow
          isMultiple
          label={t('upload.contactsLabel')}
          placeholder={t('interactions.linkPeople')}
          selectedIds={values.contactIds}
          onChange={contactIds => onChange({...values, contactIds})}
        />
        <LanguageRow
          language={values.language}
          onChange={language => onChange({...values, language})}
        />
      </RowGroup>
    </>
  );
}
