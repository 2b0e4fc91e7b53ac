import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {CardList, getRecordKey} from '../../components/CardList';
import {StackHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenSection} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {filterOptions, type SettingOption} from './settingOptions';

interface OptionListScreenProps {
  settingName: 'timezone' | 'phoneRegion';
  options: SettingOption[];
  selectedId: string | undefined;
  /** Returns the text at the end of a row. It is called only for the rows on screen. */
  formatDetail?: (id: string) => string;
  onSelect: (id: string) => void;
}

/** A searchable list of one setting's values, which closes after a choice. */
export function OptionListScreen({
  settingName,
  options,
  selectedId,
  formatDetail,
  onSelect,
}: OptionListScreenProps): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen(false);
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => [{key: 'options', items: filterOptions(options, query, selectedId)}],
    [options, query, selectedId],
  );
  const renderOption = useCallback(
    ({id, title, subtitle}: SettingOption) => (
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-selected={id === selectedId}
        trailing={id === selectedId ? <Icon name="checkmark" /> : (formatDetail?.(id) ?? null)}
        onPress={() => closeScreen(() => onSelect(id))}
      />
    ),
    [selectedId, formatDetail, closeScreen, onSelect],
  );

  return (
    <Screen>
      <StackHeader title={t(`settings.${settingName}.title`)} />
      <ScreenSection>
        <AppText color="secondary">{t(`settings.${settingName}.hint`)}</AppText>
        <SearchField
          placeholder={t(`settings.${settingName}.search`)}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenSection>
      <CardList
        sections={sections}
        renderItem={renderOption}
        getItemKey={getRecordKey}
        ListEmptyComponent={
          <AppText color="secondary" isCentered>
            {t('settings.noResults', {query})}
          </AppText>
        }
      />
    </Screen>
  );
}
