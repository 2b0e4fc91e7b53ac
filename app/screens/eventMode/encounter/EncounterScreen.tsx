import {joiResolver} from '@hookform/resolvers/joi';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {normalizeTag} from '../../../../core/contacts/tags';
import type {Contact} from '../../../../core/contacts/types';
import {encounterFormSchema, type EncounterFormValues} from '../../../../core/eventMode/schemas';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {TextLink} from '../../../components/TextLink';
import {showToast} from '../../../components/Toast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import type {ScreenProps} from '../../../navigation/types';
import {useAppDispatch} from '../../../redux/hooks';
import {saveEncounter} from '../../../redux/thunks/encounterThunks';
import {joinLabels} from '../../../utils/joinLabels';
import type {EventProps} from '../withEvent';
import {type PersonSuggestion, usePersonSuggestions} from './usePersonSuggestions';

function getRowProps({avatar, person}: PersonSuggestion): ListRowProps {
  return {
    title: person.name,
    subtitle: joinLabels(person.jobTitle, person.company),
    leading: <ContactAvatar contact={avatar} />,
  };
}

export function EncounterScreen({event}: EventProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Encounter'>['navigation']>();
  const dispatch = useAppDispatch();
  const {control, handleSubmit, setValue, setFocus, formState} = useForm<EncounterFormValues>({
    resolver: joiResolver(encounterFormSchema),
    defaultValues: {name: '', company: '', note: ''},
  });
  const [chosenSuggestion, setChosenSuggestion] = useState<PersonSuggestion | null>(null);
  const suggestions = usePersonSuggestions(event.id, useWatch({control, name: 'name'}));
  const closeScreen = useCloseScreen(formState.isDirty);
  const tag = normalizeTag(event.title);

  function chooseSuggestion(suggestion: PersonSuggestion): void {
    setChosenSuggestion(suggestion);
    setValue('name', suggestion.person.name);
    setFocus('note');
  }

  function savePerson({note, ...typedPerson}: EncounterFormValues): Contact {
    return dispatch(saveEncounter(event, chosenSuggestion?.person ?? typedPerson, note));
  }

  const saveAndClose = handleSubmit(values =>
    closeScreen(() =>
      showToast({text: t('eventMode.encounter.saved', {name: savePerson(values).name})}),
    ),
  );
  const saveAndRecord = handleSubmit(values =>
    closeScreen(() =>
      navigation.replace('Record', {
        kind: 'voice_note',
        contactIds: [savePerson(values).id],
        eventId: event.id,
      }),
    ),
  );

  return (
    <FormScreen title={t('eventMode.encounter.title')} onSubmit={saveAndClose}>
      {chosenSuggestion ? (
        <RowGroup>
          <ListRow
            {...getRowProps(chosenSuggestion)}
            control={
              <TextLink
                label={t('eventMode.encounter.change')}
                onPress={() => setChosenSuggestion(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <>
          <FormTextField
            autoFocus
            control={control}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('company')}
          />
          {suggestions.length > 0 && (
            <RowGroup>
              {suggestions.map(suggestion => (
                <ListRow
                  key={suggestion.avatar.id}
                  {...getRowProps(suggestion)}
                  onPress={() => chooseSuggestion(suggestion)}
                />
              ))}
            </RowGroup>
          )}
          <FormTextField
            control={control}
            name="company"
            label={t('eventMode.fields.company')}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('note')}
          />
        </>
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('eventMode.encounter.note')}
        placeholder={t('eventMode.encounter.notePlaceholder')}
      />
      <Button
        variant="tinted"
        icon="mic"
        label={t('eventMode.encounter.voiceNote')}
        onPress={() => saveAndRecord()}
      />
      {tag !== '' && (
        <AppText variant="caption" color="secondary" isCentered>
          {t('eventMode.encounter.tagHint', {tag})}
        </AppText>
      )}
    </FormScreen>
  );
}
