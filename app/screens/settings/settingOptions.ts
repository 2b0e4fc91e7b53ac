import TIME_ZONES from '@vvo/tzdb/raw-time-zones.json';
import {getCountries, getCountryCallingCode} from 'libphonenumber-js';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {normalizeText} from '../../../core/text/normalizeText';
import {isValidTimeZone} from '../../../core/time/zones';

export interface SettingOption {
  id: string;
  title: string;
  subtitle: string;
  /** Text that a search also matches. */
  keywords: string;
}

type RegionNames = Partial<Record<string, string>>;

const normalizeOptionText = memoize(normalizeText);

/** Returns the options that match `query`, with the selected one first. */
export function filterOptions(
  options: SettingOption[],
  query: string,
  selectedId?: string,
): SettingOption[] {
  const normalizedQuery = normalizeText(query.trim());
  const matchingOptions = normalizedQuery
    ? options.filter(({title, subtitle, keywords}) =>
        normalizeOptionText(`${title} ${subtitle} ${keywords}`).includes(normalizedQuery),
      )
    : options;
  return partition(matchingOptions, ({id}) => id === selectedId).flat();
}

export function listRegionOptions(regionNames: RegionNames): SettingOption[] {
  const options = getCountries().map(id => ({
    id,
    title: regionNames[id] ?? id,
    subtitle: `+${getCountryCallingCode(id)}`,
    keywords: id,
  }));
  return sortBy(options, ({title}) => normalizeOptionText(title));
}

/** Returns `New York` for `America/New_York`. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function listTimezoneOptions(regionNames: RegionNames): SettingOption[] {
  const options = TIME_ZONES.map(
    ({name, countryCode, countryName, alternativeName, mainCities, group}) => ({
      id: name,
      title: getTimezoneCity(name),
      subtitle: regionNames[countryCode] ?? countryName,
      keywords: [alternativeName, ...mainCities, ...group].join(' '),
    }),
  );
  return sortBy(options, 'title');
}

/** Returns the id of the option that `timezone` is the name or an alias of. */
export function findTimezoneOptionId(timezone: string): string | undefined {
  return (
    TIME_ZONES.find(({name}) => name === timezone) ??
    TIME_ZONES.find(({group}) => group.includes(timezone))
  )?.name;
}

/** An older phone can know a zone only by a former name, such as `Europe/Kiev`, or not at all. */
export function findSupportedTimezone(optionId: string): string | undefined {
  const aliases = TIME_ZONES.find(({name}) => name === optionId)?.group ?? [];
  return [optionId, ...aliases].find(isValidTimeZone);
}
