import type {ProfileEntry} from '../../../core/contacts/types';
import {readText} from './pageText';
import type {PageProfile} from './types';

interface Organization {
  '@type'?: string;
  name?: string;
  member?: {startDate?: string | number; endDate?: string | number};
}

/** JSON-LD allows a single value in place of an array. */
type Values<Value> = Value | Value[];

interface Person {
  '@type'?: string;
  name?: string;
  description?: string;
  image?: {contentUrl?: string};
  address?: {addressLocality?: string};
  jobTitle?: Values<string>;
  worksFor?: Values<Organization>;
  alumniOf?: Values<Organization>;
  knowsLanguage?: Values<{name?: string}>;
  awards?: Values<string>;
}

function listValues<Value>(values: Values<Value> | undefined): Value[] {
  return ([] as Value[]).concat(values ?? []).filter(Boolean);
}

/** The page replaces what it hides from visitors with asterisks. */
function readUnmasked(text: unknown): string | undefined {
  return typeof text === 'string' && !/^[*\s\p{P}]*$|\*{3}/u.test(text) ? text.trim() : undefined;
}

function findPerson(script: Element): Person | undefined {
  try {
    const data = JSON.parse(script.textContent ?? '');
    return listValues<Person>(data['@graph'] ?? data).find(node => node['@type'] === 'Person');
  } catch {
    return undefined;
  }
}

/** Without a `jobTitle`, the organization's name is the entry's title. */
function parseMembership({name, member}: Organization, jobTitle?: string): ProfileEntry[] {
  const [title, organization = null] = [jobTitle, name].flatMap(text => readUnmasked(text) ?? []);
  const period = [member?.startDate, member?.endDate].filter(Boolean).join(' - ') || null;
  return title ? [{title, organization, period}] : [];
}

/** Reads the structured data of the page that signed-out visitors see. */
export function readPublicLayout(page: Document): PageProfile | null {
  const scripts = [...page.querySelectorAll('script[type="application/ld+json"]')];
  const person = scripts.map(findPerson).find(Boolean);
  if (!person) {
    return null;
  }
  const [jobTitle] = listValues(person.jobTitle);
  const [employer = {}, ...otherEmployers] = listValues(person.worksFor);
  const [currentRole] = employer.member?.endDate ? [] : parseMembership(employer, jobTitle);
  const memberships = [...otherEmployers, ...listValues(person.alumniOf)];
  const isSchool = (organization: Organization): boolean =>
    organization['@type'] === 'EducationalOrganization';
  const photoUrl = readUnmasked(person.image?.contentUrl);
  return {
    name: readUnmasked(person.name) ?? '',
    // The placeholder for a hidden photo comes from the host of static files.
    photoUrl: photoUrl?.startsWith('https://static.') ? undefined : photoUrl,
    dimensions: {
      headline: readUnmasked(readText(page.querySelector('.top-card-layout__headline'))),
      location: readUnmasked(person.address?.addressLocality),
      summary: readUnmasked(person.description)?.replace(/<br\s*\/?>/g, '\n'),
      // A half-masked role would look like a job change.
      currentRole: currentRole?.organization ? currentRole : undefined,
      pastRoles: memberships
        .filter(entry => !isSchool(entry))
        .flatMap(entry => parseMembership(entry)),
      education: memberships.filter(isSchool).flatMap(entry => parseMembership(entry)),
      languages: listValues(person.knowsLanguage).flatMap(({name}) => readUnmasked(name) ?? []),
      honors: listValues(person.awards).flatMap(name => parseMembership({name})),
    },
  };
}
