import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
  resolveLocale,
} from '../../../core/i18n/languages';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {getLanguageName} from '../../components/LanguageList';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';

export function AppLanguageScreen(): ReactElement {
  const {t} = useTranslation();
  const {device, languageSetting} = useRuntime();
  const [selectedLanguage, setSelectedLanguage] = useState(languageSetting.getLanguage);
  const phoneLanguage = resolveLanguage(resolveLocale(null, device.getRegionalSettings()));

  function selectLanguage(language: Language | null): void {
    device.playHaptic('selection');
    setSelectedLanguage(language);
    languageSetting.setLanguage(language);
  }

  function renderOption(language: Language | null, title: string, subtitle: string): ReactElement {
    const isSelected = language === selectedLanguage;
    return (
      <ListRow
        key={language}
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle === title ? null : subtitle}
        trailing={isSelected ? <Icon name="checkmark" /> : null}
        onPress={() => selectLanguage(language)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('settings.appLanguage.title')} />
      <ScrollContent>
        <AppText color="secondary">{t('settings.appLanguage.hint')}</AppText>
        <RowGroup>
          {renderOption(null, t('settings.appLanguage.automatic'), LANGUAGE_NAMES[phoneLanguage])}
        </RowGroup>
        <RowGroup>
          {LANGUAGES.map(language =>
            renderOption(language, LANGUAGE_NAMES[language], getLanguageName(language, t)),
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
