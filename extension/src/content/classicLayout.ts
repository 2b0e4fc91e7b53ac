import {groupLines, readText} from './pageText';
import {parseSections} from './parseSections';
import type {PageProfile, SectionName} from './types';

const SECTION_ANCHORS: Record<SectionName, string> = {
  about: 'about',
  experience: 'experience',
  education: 'education',
  skills: 'skills',
  languages: 'languages',
  certifications: 'licenses_and_certifications',
  volunteering: 'volunteering_experience',
  publications: 'publications',
  honors: 'honors_and_awards',
  interests: 'interests',
};

/** The page holds each line twice: once to show, and once for screen readers. */
function listLineElements(page: Document, name: SectionName): Element[] {
  const section = page.getElementById(SECTION_ANCHORS[name])?.closest('section');
  const lines = [...(section?.querySelectorAll('span[aria-hidden="true"]') ?? [])];
  return lines.filter(line => !line.closest('h2, button'));
}

/** Reads the signed-in layout whose sections have anchors. */
export function readClassicLayout(page: Document): PageProfile | null {
  const heading = page.querySelector('main h1');
  const topCard = heading?.closest('section.artdeco-card');
  if (!topCard) {
    return null;
  }
  const photo = topCard.querySelector('img[class*="profile-picture"], img[class*="profile-photo"]');
  return {
    name: readText(heading),
    photoUrl: photo?.getAttribute('src') ?? undefined,
    dimensions: {
      headline: readText(topCard.querySelector('.text-body-medium')),
      location: readText(topCard.querySelector('.text-body-small.inline.break-words')),
      summary: readText(listLineElements(page, 'about')[0]),
      ...parseSections(name =>
        groupLines(listLineElements(page, name), line => line.closest('li')),
      ),
    },
  };
}
