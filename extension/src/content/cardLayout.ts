import {groupLines, readText} from './pageText';
import {parseSections} from './parseSections';
import type {PageProfile, SectionItem, SectionName} from './types';

const CARD_PREFIX = 'com.linkedin.sdui.profile.card';
const CARD = `[id^="${CARD_PREFIX}"], [componentkey^="${CARD_PREFIX}"]`;
const TOP_CARD = '[id$="Topcard"], [componentkey$="Topcard"]';
const ITEM = 'li, [componentkey^="entity-collection-item"]';
const DESCRIPTION = '[data-testid="expandable-text-box"]';

/** Headings in English, German, French, Spanish, Portuguese and Italian. */
const SECTION_HEADINGS: Record<SectionName, RegExp> = {
  about: /^(about|infos?|à propos|acerca de|sobre|informazioni)$/i,
  experience: /^(exp[eé]rience|(berufs)?erfahrung|experi[eê]ncia|esperienza)$/i,
  education: /^(education|ausbildung|formation|educación|formação acad[eêé]mica|formazione)$/i,
  skills:
    /^(skills|kenntnisse.*|compétences|conocimientos y aptitudes|aptitudes|competências|competenze)$/i,
  languages: /^(languages|sprachen|langues|idiomas|lingue)$/i,
  certifications: /certifica|zertifi/i,
  volunteering: /^(volunteer.*|ehrenamt.*|.*bénévolat|.*vol[ou]ntariado|.*volontariato)$/i,
  publications:
    /^(publications|publikationen|veröffentlichungen|publicaciones|publicações|pubblicazioni)$/i,
  honors: /^(honou?rs|auszeichnungen|prix et|reconocimientos|reconhecimentos|riconoscimenti)/i,
  interests: /^(interests|interessen|centres d[’']intérêt|intereses|interesses|interessi)$/i,
};

/** The connection degree, pronouns and separators, which precede or split the top card's lines. */
const TOP_CARD_DECORATION =
  /^(·.*|\(?(she|he|they|sie|er|elle|il|ella|él|ela|ele)\/\p{L}+(\/\p{L}+)?\)?)$/iu;

function findSection(page: Document, name: SectionName): Element | null {
  const heading = [...page.querySelectorAll('h2')].find(
    element =>
      element.closest(CARD) &&
      SECTION_HEADINGS[name].test(readText(element).replace(/ \(\d+\)$/, '')),
  );
  return heading?.closest(`section, ${CARD}`) ?? null;
}

function readItems(section: Element | null): SectionItem[] {
  const lines = [...(section?.querySelectorAll('p') ?? [])].filter(
    line => !line.closest(`button, ${DESCRIPTION}`) && !line.querySelector(DESCRIPTION),
  );
  return groupLines(lines, line => line.closest(ITEM) ?? line.closest('a') ?? line.parentElement);
}

/** Reads the signed-in layout of 2026, which has hashed class names and no section anchors. */
export function readCardLayout(page: Document): PageProfile | null {
  const topCard = [...page.querySelectorAll(CARD)].find(card => card.matches(TOP_CARD));
  if (!topCard) {
    return null;
  }
  const name = readText(topCard.querySelector('h1, h2'));
  const lines = [...topCard.querySelectorAll('p')].filter(line => {
    const text = readText(line);
    return (
      text && text !== name && !line.closest('[role="button"]') && !TOP_CARD_DECORATION.test(text)
    );
  });
  // The location precedes the "Contact info" link.
  const linkIndex = lines.findIndex(
    line => line.querySelector('a') ?? line.closest('a[href*="contact-info"]'),
  );
  const about = findSection(page, 'about');
  // Later photos in the top card show mutual connections.
  const [firstPhotoOrName] = topCard.querySelectorAll(
    'img[src*="profile-displayphoto"], img[src*="profile-framedphoto"], h1, h2',
  );
  return {
    name,
    photoUrl: firstPhotoOrName?.getAttribute('src') ?? undefined,
    dimensions: {
      headline: readText(lines[0]),
      location: linkIndex > 1 ? readText(lines[linkIndex - 1]) : undefined,
      summary: readText(about?.querySelector(DESCRIPTION) ?? about?.querySelector('p')),
      ...parseSections(section => readItems(findSection(page, section))),
    },
  };
}
