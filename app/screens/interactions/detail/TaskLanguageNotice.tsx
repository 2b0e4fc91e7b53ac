import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isTaskLanguage} from '../../../../core/analysis/taskLanguages';
import {findSpokenLanguage} from '../../../../core/interactions/languages';
import {getLanguageName} from '../../../components/LanguageList';
import {Notice} from '../../../components/Notice';

/** Says so when `language` is one in which no tasks are suggested. */
export function TaskLanguageNotice({language}: {language: string}): ReactElement | null {
  const {t} = useTranslation();
  if (isTaskLanguage(language) || !findSpokenLanguage(language)) {
    return null;
  }
  return (
    <Notice
      icon="information-circle"
      tone="primary"
      text={t('analysis.noTaskLanguage', {language: getLanguageName(language, t)})}
    />
  );
}
