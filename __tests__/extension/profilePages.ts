export const PROFILE_URL = 'https://www.linkedin.com/in/ines-valdemar';
export const PHOTO_URL = 'https://media.licdn.com/dms/image/profile-displayphoto/ines.jpg';

const HEADLINE = 'Head of Design at Tidewater · Making freight legible';
const LOCATION = 'Lisbon, Portugal';
const ABOUT = 'I design tools for ports.<br><br>Ask me about sailing.';

/** An item is its lines, with any nested items after them. */
const SECTIONS = [
  [
    'experience',
    'Experience',
    [
      [
        'Tidewater',
        'Full-time · 6 yrs',
        'Lisbon',
        ['Head of Design', 'Mar 2024 - Present · 2 yrs 11 mos'],
        ['Design Lead', 'Full-time', 'Feb 2021 - Mar 2024 · 3 yrs 2 mos'],
      ],
      ['Designer', 'Studio 2000 · Contract', '2016 - 2021 · 5 yrs', ['Shipped the 2019 redesign.']],
    ],
  ],
  ['education', 'Education', [['University of Porto', 'MA, Design', '2012 – 2014']]],
  [
    'licenses_and_certifications',
    'Licenses &amp; certifications',
    [['Service Design', 'Design Guild', 'Issued May 2022 · Expires May 2028']],
  ],
  [
    'volunteering_experience',
    'Volunteering',
    [['Mentor', 'Code Harbour', 'Jan 2020 - Present · 7 yrs']],
  ],
  ['skills', 'Skills (14)', [['Prototyping', ['3 endorsements']], ['Research']]],
  ['publications', 'Publications', [['Maps for Cranes', 'Port Review · Jun 3, 2023']]],
  [
    'honors_and_awards',
    'Honors &amp; awards',
    [['Golden Compass', 'Issued by Design Guild · Nov 2025']],
  ],
  ['languages', 'Languages', [['Portuguese', 'Native or bilingual proficiency'], ['English']]],
  ['interests', 'Interests', [['Ocean Futures', '12,204 followers']]],
];

export const EXPECTED_DIMENSIONS = {
  headline: HEADLINE,
  location: LOCATION,
  summary: 'I design tools for ports.\n\nAsk me about sailing.',
  currentRole: {title: 'Head of Design', organization: 'Tidewater', period: 'Mar 2024 - Present'},
  pastRoles: [
    {title: 'Design Lead', organization: 'Tidewater', period: 'Feb 2021 - Mar 2024'},
    {title: 'Designer', organization: 'Studio 2000', period: '2016 - 2021'},
  ],
  education: [{title: 'MA, Design', organization: 'University of Porto', period: '2012 – 2014'}],
  certifications: [{title: 'Service Design', organization: 'Design Guild', period: 'May 2022'}],
  volunteering: [{title: 'Mentor', organization: 'Code Harbour', period: 'Jan 2020 - Present'}],
  skills: ['Prototyping', 'Research'],
  publications: [{title: 'Maps for Cranes', organization: 'Port Review', period: 'Jun 3, 2023'}],
  honors: [{title: 'Golden Compass', organization: 'Design Guild', period: 'Nov 2025'}],
  languages: ['Portuguese', 'English'],
  interests: ['Ocean Futures'],
};

export function buildPage(body: string) {
  return `<!doctype html><html><head><meta charset="utf-8"></head><body><main>${body}</main></body></html>`;
}

function joinMarkup(values, formatValue) {
  return values.map(value => formatValue(value)).join('\n');
}

export function buildClassicPage() {
  const formatLine = text =>
    `<span aria-hidden="true">${text}</span><span class="visually-hidden">${text}</span>`;
  const formatItem = parts =>
    `<li class="artdeco-list__item">${joinMarkup(parts, part => (Array.isArray(part) ? `<ul>${formatItem(part)}</ul>` : formatLine(part)))}</li>`;
  const formatSection = (anchor, heading, content) =>
    `<section class="artdeco-card"><div id="${anchor}"></div><h2>${formatLine(heading)}</h2>${content}</section>`;
  return buildPage(`
    <section class="artdeco-card">
      <img class="pv-top-card-profile-picture__image--show" src="${PHOTO_URL}">
      <h1>Inês Valdemar</h1>
      <div class="text-body-medium break-words">${HEADLINE}</div>
      <span class="text-body-small inline t-black--light break-words">${LOCATION}</span>
    </section>
    ${formatSection('about', 'About', formatLine(ABOUT))}
    ${joinMarkup(SECTIONS, ([anchor, heading, items]) => formatSection(anchor, heading, `<ul>${joinMarkup(items, formatItem)}</ul>`))}`);
}

export function buildCardPage({sectionCount = SECTIONS.length} = {}) {
  const formatParts = parts =>
    joinMarkup(parts, part =>
      Array.isArray(part)
        ? `<ul><li>${formatParts(part)}</li></ul>`
        : `<p class="_4f1c">${part}</p>`,
    );
  const formatItem = parts =>
    `<div componentkey="entity-collection-item-1"><a href="/company/1/">${formatParts(parts)}</a></div>`;
  const formatCard = (heading, content) =>
    `<div componentkey="com.linkedin.sdui.profile.card.refAB12"><section><h2>${heading}</h2>${content}</section></div>`;
  return buildPage(`
    <section id="com.linkedin.sdui.profile.card.refAB12Topcard">
      <img src="${PHOTO_URL}">
      <h2>Inês Valdemar</h2><p>She/Her</p><p>· 2nd</p>
      <p>${HEADLINE}</p><p>Tidewater · University of Porto</p>
      <div><p>${LOCATION}</p><p>·</p><p><a href="overlay/contact-info/">Contact info</a></p></div>
      <p>500+ connections</p>
    </section>
    ${formatCard('About', `<p><span data-testid="expandable-text-box">${ABOUT}<button>… more</button></span></p>`)}
    ${joinMarkup(SECTIONS.slice(0, sectionCount), ([, heading, items]) => formatCard(heading, joinMarkup(items, formatItem)))}`);
}

export function buildPublicPage(personFields = {}) {
  const person = {
    '@type': 'Person',
    name: 'Inês Valdemar',
    image: {contentUrl: PHOTO_URL},
    address: {addressLocality: LOCATION},
    description: ABOUT,
    jobTitle: ['Head of Design', '****** ****'],
    worksFor: [{'@type': 'Organization', name: 'Tidewater', member: {startDate: 2024}}],
    alumniOf: [
      {'@type': 'Organization', name: '****** ****'},
      {
        '@type': 'EducationalOrganization',
        name: 'University of Porto',
        member: {startDate: 2012, endDate: 2014},
      },
    ],
    knowsLanguage: [{name: 'Portuguese'}],
    awards: ['Golden Compass'],
    ...personFields,
  };
  return buildPage(`
    <script type="application/ld+json">${JSON.stringify({'@graph': [{'@type': 'Article'}, person]})}</script>
    <section><h1>Inês Valdemar</h1><h2 class="top-card-layout__headline">${HEADLINE}</h2></section>`);
}
