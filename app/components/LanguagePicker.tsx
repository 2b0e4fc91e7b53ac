import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AUTO_LANGUAGE} from '../../core/interactions/languages';
import {useUser} from '../hooks/useRecord';
import {type SheetHandle, useSheet} from '../hooks/useSheet';
import {getLanguageName, LanguageList} from './LanguageList';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

interface LanguageProps {
  language: string;
  onChange: (language: string) => void;
}

export function LanguagePicker({
  sheet,
  language,
  onChange,
}: LanguageProps & {sheet: SheetHandle}): ReactElement {
  const {t} = useTranslation();
  const {locales} = useUser();
  return (
    <Sheet sheet={sheet} title={t('languages.spoken')} layout="list">
      <LanguageList
        selectedCodes={[language]}
        preferredCodes={[AUTO_LANGUAGE, ...locales, language]}
        onSelect={code => sheet.close(() => onChange(code))}
      />
    </Sheet>
  );
}

/** A form row that shows the spoken language and opens the picker. */
export function LanguageRow(props: LanguageProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon="language"
        title={getLanguageName(props.language, t)}
        subtitle={t('languages.spoken')}
        onPress={sheet.open}
      />
      <LanguagePicker sheet={sheet} {...props} />
    </>
  );
}
