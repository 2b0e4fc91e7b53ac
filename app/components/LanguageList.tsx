import type {ParseKeys, TFunction} from 'i18next';
import sortBy from 'lodash/sortBy';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AUTO_LANGUAGE, SPOKEN_LANGUAGES} from '../../core/interactions/languages';
import {normalizeText} from '../../core/text/normalizeText';
import {AppText} from './AppText';
import {RowGroup} from './Card';
import {CheckMark} from './Checkbox';
import {ListRow} from './ListRow';
import {ScreenSection, ScrollContent} from './Screen';
import {SearchField} from './SearchField';

/** Returns the name of a spoken language, or of `AUTO_LANGUAGE`, in the interface's language. */
export function getLanguageName(code: string, t: TFunction): string {
  return t(`languages.names.${code}` as ParseKeys);
}

interface LanguageListProps {
  selectedCodes: string[];
  /** Listed first, in this order. May include `AUTO_LANGUAGE`. */
  preferredCodes: string[];
  onSelect: (code: string) => void;
}

export function LanguageList({
  selectedCodes,
  preferredCodes,
  onSelect,
}: LanguageListProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that a row does not move when it is tapped.
  const [firstCodes] = useState(preferredCodes);
  const options = [
    ...(firstCodes.includes(AUTO_LANGUAGE)
      ? [
          {
            code: AUTO_LANGUAGE,
            title: getLanguageName(AUTO_LANGUAGE, t),
            subtitle: t('languages.autoHint'),
          },
        ]
      : []),
    ...SPOKEN_LANGUAGES.map(({code, nativeName}) => ({
      code,
      title: nativeName,
      subtitle: getLanguageName(code, t),
    })),
  ].filter(({title, subtitle}) =>
    normalizeText(`${title} ${subtitle}`).includes(normalizeText(query.trim())),
  );
  const sortedOptions = sortBy(options, ({code}) =>
    firstCodes.includes(code) ? firstCodes.indexOf(code) : firstCodes.length,
  );

  return (
    <>
      <ScreenSection>
        <SearchField placeholder={t('languages.search')} value={query} onChangeText={setQuery} />
      </ScreenSection>
      <ScrollContent>
        <RowGroup>
          {sortedOptions.map(({code, title, subtitle}) => (
            <ListRow
              key={code}
              role="checkbox"
              aria-checked={selectedCodes.includes(code)}
              title={title}
              subtitle={subtitle === title ? null : subtitle}
              trailing={<CheckMark isChecked={selectedCodes.includes(code)} />}
              onPress={() => onSelect(code)}
            />
          ))}
        </RowGroup>
        {options.length === 0 && (
          <AppText color="secondary" isCentered>
            {t('languages.noResults', {query})}
          </AppText>
        )}
      </ScrollContent>
    </>
  );
}
