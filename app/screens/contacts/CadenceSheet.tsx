import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CADENCE_PRESETS} from '../../../core/contacts/cadence';
import {CONTACT_LIMITS} from '../../../core/contacts/limits';
import {cadenceDaysSchema} from '../../../core/contacts/schemas';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {useContactLabels} from '../../hooks/useContactLabels';
import type {SheetHandle} from '../../hooks/useSheet';

const OPTIONS: (number | null)[] = [...CADENCE_PRESETS, null];

interface CadenceProps {
  /** Undefined marks no option, for a selection of several contacts. */
  value?: number | null;
  onChange: (cadenceDays: number | null) => void;
}

function CadenceOptions({value, onChange}: CadenceProps): ReactElement {
  const {t} = useTranslation();
  const {formatCadence} = useContactLabels();
  const [text, setText] = useState(OPTIONS.includes(value ?? null) ? '' : String(value));
  const [error, setError] = useState<string>();

  function submitCustomCadence(): void {
    const result = cadenceDaysSchema.validate(text);
    if (result.error) {
      setError(t('contacts.validation.cadence', {max: CONTACT_LIMITS.cadenceDays}));
    } else {
      onChange(result.value);
    }
  }

  return (
    <>
      <AppText color="secondary">{t('contacts.cadence.explanation')}</AppText>
      <Row isWrapping gap={SPACING.small}>
        {OPTIONS.map(cadenceDays => (
          <View key={String(cadenceDays)} style={styles.option}>
            <Chip
              label={formatCadence(cadenceDays)}
              isSelected={cadenceDays === value}
              onPress={() => onChange(cadenceDays)}
            />
          </View>
        ))}
      </Row>
      <TextField
        label={t('contacts.cadence.custom')}
        placeholder={t('contacts.cadence.customPlaceholder')}
        inputMode="numeric"
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCustomCadence}
        trailing={
          <Button isSmall label={t('contacts.cadence.set')} onPress={submitCustomCadence} />
        }
      />
    </>
  );
}

export function CadenceSheet({
  sheet,
  value,
  onChange,
}: CadenceProps & {sheet: SheetHandle}): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet sheet={sheet} title={t('contacts.cadence.title')}>
      <CadenceOptions value={value} onChange={days => sheet.close(() => onChange(days))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({option: {minWidth: '48%', flexGrow: 1}});
