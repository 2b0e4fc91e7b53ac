import type {ProfileDimensions, ProfileEntry} from '../../../core/contacts/types';
import {isOngoingPeriod, isPeriodRange} from '../../../core/integrations/profiles';
import type {SectionItem, SectionName} from './types';

const YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)/;

/** Parses a title followed by lines such as `Acme · Full-time` and `2020 - Present · 7 yrs`. */
function parseEntry([title, ...detailLines]: string[]): ProfileEntry {
  const details = detailLines
    .slice(0, 2)
    .flatMap(line => line.split('·'))
    .map(detail => detail.trim().replace(/^Issued (by )?/, ''));
  const dates = details.filter(detail => YEAR.test(detail));
  // The first detail is usually the organization, whose name can contain a year.
  const period =
    dates.find(isPeriodRange) ?? dates.find(date => date !== details[0]) ?? dates[0] ?? null;
  return {title, organization: details[0] === period ? null : (details[0] ?? null), period};
}

/** Several roles at one company are nested under an item that starts with the company's name. */
function parseRoles(items: SectionItem[]): ProfileEntry[] {
  const groups: {parent: ProfileEntry; roles: ProfileEntry[]}[] = [];
  for (const {lines, isNested} of items) {
    const entry = parseEntry(lines);
    const group = groups.at(-1);
    if (!isNested || !group) {
      groups.push({parent: entry, roles: []});
    } else if (isPeriodRange(entry.period ?? '')) {
      group.roles.push({...entry, organization: group.parent.title});
    }
  }
  return groups
    .flatMap(({parent, roles}) => (roles.length > 0 ? roles : parent))
    .filter(({organization, period}) => organization || period);
}

/** The page names the school first and the degree second. */
function swapSchoolAndDegree({
  title: school,
  organization: degree,
  period,
}: ProfileEntry): ProfileEntry {
  return degree
    ? {title: degree, organization: school, period}
    : {title: school, organization: null, period};
}

/** Builds the list dimensions from the sections of either signed-in layout. */
export function parseSections(
  readItems: (section: SectionName) => SectionItem[],
): Partial<ProfileDimensions> {
  const listEntries = (section: SectionName): ProfileEntry[] =>
    readItems(section)
      .filter(({isNested}) => !isNested)
      .map(({lines}) => parseEntry(lines));
  const listTitles = (section: SectionName): string[] => [
    ...new Set(listEntries(section).map(({title}) => title)),
  ];
  const roles = parseRoles(readItems('experience'));
  const currentRole = roles.find(({period}) => isOngoingPeriod(period));
  return {
    currentRole,
    pastRoles: roles.filter(role => role !== currentRole),
    education: listEntries('education').map(swapSchoolAndDegree),
    skills: listTitles('skills'),
    languages: listTitles('languages'),
    certifications: listEntries('certifications'),
    volunteering: listEntries('volunteering'),
    publications: listEntries('publications'),
    honors: listEntries('honors'),
    interests: listTitles('interests'),
  };
}
