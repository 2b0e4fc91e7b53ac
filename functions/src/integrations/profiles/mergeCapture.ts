import mergeWith from 'lodash/mergeWith';
import {buildMergeFieldWrites} from '../../../../core/contacts/mergeFields';
import type {
  Contact,
  Enrichment,
  ProfileDimensions,
  ProfileEntry,
} from '../../../../core/contacts/types';
import {isOngoingPeriod, isPeriodRange} from '../../../../core/integrations/profiles';
import type {ProfileCapture} from '../../../../core/integrations/types';
import {buildSetWrite, buildUpdateWrite, type Write} from '../../../../core/records/writes';
import {normalizeText} from '../../../../core/text/normalizeText';

const MAX_LIST_LENGTH = 75;

type ListItem = string | ProfileEntry;

function isSameText(a: string | null, b: string | null): boolean {
  return normalizeText(a ?? '') === normalizeText(b ?? '');
}

/** Layouts differ in detail: an entry can lack its organization, or name nothing else. */
function isSamePosition(a: ProfileEntry, b: ProfileEntry): boolean {
  if (a.organization && b.organization) {
    return isSameText(a.title, b.title) && isSameText(a.organization, b.organization);
  }
  return (
    isSameText(a.title, b.title) || isSameText(a.organization ?? a.title, b.organization ?? b.title)
  );
}

function isSameItem(a: ListItem, b: ListItem): boolean {
  if (typeof a === 'string' || typeof b === 'string') {
    return isSameText(String(a), String(b));
  }
  const [startYearA, startYearB] = [a, b].map(({period}) => period?.match(/\d{4}/)?.[0]);
  return isSamePosition(a, b) && (!startYearA || !startYearB || startYearA === startYearB);
}

function mergeItem(stored: ListItem | undefined, captured: ListItem): ListItem {
  if (typeof stored !== 'object' || typeof captured !== 'object') {
    return captured;
  }
  return {...(captured.organization ? captured : stored), period: captured.period ?? stored.period};
}

/** A page shows only the first few items of a list, so the stored items that it lacks stay. */
function mergeLists<Item extends ListItem>(storedItems: Item[], capturedItems: Item[]): Item[] {
  const remainingItems = [...storedItems];
  const mergedItems = capturedItems.map(captured => {
    const index = remainingItems.findIndex(stored => isSameItem(stored, captured));
    return mergeItem(index < 0 ? undefined : remainingItems.splice(index, 1)[0], captured) as Item;
  });
  return [...mergedItems, ...remainingItems].slice(0, MAX_LIST_LENGTH);
}

/** Whether the page lists `role` with an end date, or else shows another current role in its place. */
function hasRoleEnded(
  role: ProfileEntry,
  {currentRole, pastRoles = []}: Partial<ProfileDimensions>,
): boolean {
  if (currentRole && isSamePosition(role, currentRole)) {
    return false;
  }
  const period = pastRoles.find(entry => isSameItem(entry, role))?.period;
  return period ? isPeriodRange(period) && !isOngoingPeriod(period) : currentRole !== undefined;
}

/** Returns `stored` updated with what the page showed. */
export function mergeEnrichment(
  stored: Enrichment,
  captured: Partial<ProfileDimensions>,
  capturedAt: number,
): Enrichment {
  const {currentRole: previousRole, ...otherDimensions} = stored.dimensions;
  const {currentRole} = captured;
  const hasEnded = previousRole !== undefined && hasRoleEnded(previousRole, captured);
  const keptDimensions = hasEnded
    ? {...otherDimensions, pastRoles: mergeLists(otherDimensions.pastRoles ?? [], [previousRole])}
    : stored.dimensions;
  return {
    ...stored,
    dimensions: mergeWith({...keptDimensions}, captured, (storedValue, capturedValue) =>
      Array.isArray(capturedValue) ? mergeLists(storedValue ?? [], capturedValue) : capturedValue,
    ),
    roleChanges:
      hasEnded && currentRole
        ? [...stored.roleChanges, {previousRole, currentRole, capturedAt}].slice(-MAX_LIST_LENGTH)
        : stored.roleChanges,
    capturedAt,
  };
}

/** `title` and `company` follow the current role until the owner gives them another value. */
export function buildCaptureWrites(
  contact: Contact,
  {name, profileUrl, photoDataUri, dimensions: {currentRole}}: ProfileCapture,
  previousEnrichment: Enrichment,
  enrichment: Enrichment,
): Write[] {
  const {currentRole: previousRole, pastRoles = []} = previousEnrichment.dimensions;
  const sourceRoles = previousRole
    ? [previousRole]
    : [{title: null, organization: null}, ...pastRoles];
  const roleFields = currentRole && {
    ...(sourceRoles.some(({title}) => title === contact.title) && {title: currentRole.title}),
    ...(sourceRoles.some(({organization}) => organization === contact.company) && {
      company: currentRole.organization,
    }),
  };
  return [
    ...buildMergeFieldWrites(contact, {name, profileUrl, photoDataUri}),
    buildUpdateWrite('contacts', contact.id, {...roleFields}),
    buildSetWrite('enrichments', enrichment),
  ];
}
