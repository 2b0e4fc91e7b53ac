import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {CardList, getRecordKey} from '../../../components/CardList';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ScreenSection} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {useSheet} from '../../../hooks/useSheet';
import {
  filterOptions,
  findTimezoneOptionId,
  getTimezoneCity,
  listTimezoneOptions,
} from '../../settings/settingOptions';

interface TimeZoneProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneList({timeZone, onChange}: TimeZoneProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const options = useMemo(() => listTimezoneOptions(t('regions', {returnObjects: true})), [t]);
  const selectedId = findTimezoneOptionId(timeZone);
  return (
    <>
      <ScreenSection>
        <SearchField
          placeholder={t('settings.timezone.search')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenSection>
      <CardList
        sections={[{key: 'zones', items: filterOptions(options, query, selectedId)}]}
        getItemKey={getRecordKey}
        renderItem={({id, title, subtitle}) => (
          <ListRow
            title={title}
            subtitle={subtitle}
            aria-selected={id === selectedId}
            trailing={id === selectedId ? <Icon name="checkmark" /> : null}
            onPress={() => onChange(id)}
          />
        )}
        ListEmptyComponent={
          <AppText color="secondary" isCentered>
            {t('settings.noResults', {query})}
          </AppText>
        }
      />
    </>
  );
}

/** A programme states the venue's local times, which need not be those of the owner's zone. */
export function TimeZoneRow({timeZone, onChange}: TimeZoneProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe"
          tone="accent"
          title={t('eventMode.import.timeZone', {city: getTimezoneCity(timeZone)})}
          subtitle={t('eventMode.import.timeZoneHint')}
          subtitleLineCount={4}
          onPress={sheet.open}
        />
      </RowGroup>
      <Sheet sheet={sheet} layout="list" title={t('eventMode.import.timeZoneTitle')}>
        <TimeZoneList timeZone={timeZone} onChange={id => sheet.close(() => onChange(id))} />
      </Sheet>
    </>
  );
}
