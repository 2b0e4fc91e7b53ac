import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CONTACT_LIMITS} from '../../../../core/contacts/limits';
import {applyCorrections, isValidCorrection} from '../../../../core/import/corrections';
import {isImportable} from '../../../../core/import/planImport';
import type {ImportedContact, ValidationError} from '../../../../core/import/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {TextField, type TextFieldProps} from '../../../components/TextField';
import {useUser} from '../../../hooks/useRecord';
import {useSheet} from '../../../hooks/useSheet';
import {joinLabels} from '../../../utils/joinLabels';
import {getRowTitle} from './rowPresentation';

const INPUT_PROPS: Record<ValidationError['field'], TextFieldProps> = {
  name: {autoCapitalize: 'words', autoCorrect: false, maxLength: CONTACT_LIMITS.textLength},
  phone: {inputMode: 'tel'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  notes: {multiline: true},
};

interface CorrectionSheetProps {
  contact: ImportedContact;
  draft: ValidationError[] | undefined;
  onDraftChange: (draft: ValidationError[]) => void;
  onSubmit: (contact: ImportedContact) => void;
  onClose: () => void;
}

/** Opens when it mounts, with a field for each of the contact's validation errors. */
export function CorrectionSheet({
  contact,
  draft,
  onDraftChange,
  onSubmit,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {phoneRegion, language} = useUser();
  const sheet = useSheet('open');
  const [corrections, setCorrections] = useState(draft ?? contact.validationErrors);
  const correctedContact = applyCorrections(contact, corrections, phoneRegion, language);
  const remainingError = correctedContact.validationErrors.at(-1);

  function changeValue(changedIndex: number, value: string): void {
    const nextCorrections = corrections.map((correction, index) =>
      index === changedIndex ? {...correction, value} : correction,
    );
    setCorrections(nextCorrections);
    onDraftChange(nextCorrections);
  }

  function getErrorText(correction: ValidationError): string | undefined {
    // A corrected phone or e-mail address makes the name optional.
    const isValid =
      isValidCorrection(correction, phoneRegion) ||
      (correction.field === 'name' && isImportable(correctedContact));
    return isValid
      ? undefined
      : t(`import.correction.errors.${correction.field}`, {maxLength: CONTACT_LIMITS.notesLength});
  }

  function submitCorrections(): void {
    onSubmit(correctedContact);
    sheet.close(onClose);
  }

  return (
    <Sheet sheet={sheet} title={getRowTitle(contact, t)} onDismiss={() => sheet.close(onClose)}>
      {!isImportable(contact) && (
        <AppText variant="caption" color="secondary" numberOfLines={4}>
          {joinLabels(contact.title, contact.profileUrl, contact.notes)}
        </AppText>
      )}
      {corrections.map((correction, index) => (
        <TextField
          key={index}
          {...INPUT_PROPS[correction.field]}
          label={t(`import.correction.labels.${correction.field}`)}
          value={correction.value}
          error={getErrorText(correction)}
          onChangeText={value => changeValue(index, value)}
          style={styles.input}
        />
      ))}
      <Button
        label={t('common.save')}
        disabled={remainingError !== undefined}
        onPress={submitCorrections}
      />
      {remainingError && isImportable(correctedContact) && (
        <Button
          variant="tinted"
          label={t(
            remainingError.field === 'notes'
              ? 'import.correction.shortenNotes'
              : 'import.correction.moveToNotes',
          )}
          onPress={submitCorrections}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({input: {maxHeight: 200}});
