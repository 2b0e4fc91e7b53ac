import type {Circle, Contact, Enrichment} from '../../core/contacts/types';

type ContactRow = [
  id: string,
  name: string,
  title: string | null,
  company: string | null,
  tags: string[],
  circle: Circle | null,
  cadenceDays: number | null,
];

export const CONTACT_ROWS: ContactRow[] = [
  ['maya', 'Maya Chen', 'VP Product', 'Northwind', ['client', 'climbing'], 2, 14],
  ['priya', 'Priya Nair', 'Design Director', 'Atelier', ['friend'], 2, 30],
  ['tomas', 'Tomás Rivera', 'Design Lead', 'Paperplane', ['friend'], 2, null],
  ['david', 'David Okafor', 'CTO', 'Northwind', ['client'], 3, null],
  ['hiro', 'Hiro Sato', 'Founder', 'Kumo Labs', ['founder'], 3, 30],
  ['amara', 'Amara Bello', 'Partner', 'Fieldstone', ['investor'], 3, 30],
  ['elin', 'Elin Lindqvist', 'Sister', null, ['family'], 1, 7],
  ['jonas', 'Jonas Weber', 'Climbing partner', null, ['friend', 'climbing'], 1, 14],
  ['giulia', 'Giulia Rossi', 'Mum', null, ['family'], 1, 7],
  ['lukasz', 'Łukasz Kowalski', 'Co-founder', 'Brightline', ['founder'], 2, null],
  ['zoe', 'Zoë Martin', 'Editor', 'The Ledger', ['press'], 3, 90],
  ['omar', 'Omar Ghani', 'Angel investor', null, ['investor', 'mentor'], 4, 30],
  ['ruth', 'Ruth Stein', 'Professor', 'Southbank College', ['mentor'], 4, 180],
  ['nadia', 'Nadia Benali', 'Head of Growth', 'Lumen', ['client'], 4, 90],
  ['callum', 'Callum Fraser', 'Solicitor', 'Fraser & Moss', [], 4, null],
  ['isabel', 'Isabel Zamora', 'Recruiter', 'Good Hires', [], 5, null],
  ['viktor', 'Viktor Melnyk', 'Staff Engineer', 'Tessel', ['climbing'], 5, 365],
  ['yara', 'Yara Aziz', 'Community Lead', 'Product Summit', [], 5, null],
  ['ben', 'Ben Kaplan', 'Accountant', 'Kaplan Books', [], null, null],
  ['farah', 'Farah Ahmed', 'Data Scientist', 'Northwind', ['client'], null, null],
  ['grace', 'Grace Huang', 'Principal', 'Harbor Ventures', ['investor'], null, null],
  ['kwame', 'Kwame Darko', 'Founder', 'Sika Pay', ['founder'], null, null],
  ['minjun', 'Min-jun Park', 'Product Manager', 'Kumo Labs', [], null, null],
  ['sofia', 'Sofia Moreau', 'Photographer', null, ['friend'], null, null],
  ['wanjiru', 'Wanjiru Kamau', 'Operations Lead', 'Atelier', [], null, null],
];

export const CONTACT_DETAILS: Record<string, Partial<Contact>> = {
  maya: {
    profileUrl: 'https://www.linkedin.com/in/maya-chen-example',
    notes: 'Met at Web Summit. Boulders on Thursdays. Her daughter Lily started school this year.',
  },
  tomas: {
    profileUrl: 'https://www.linkedin.com/in/tomas-rivera-example',
    notes: 'Grew up near Lisbon, visits every June.',
  },
  amara: {notes: 'Opening a Lisbon fund next year. Prefers a short memo to slides.'},
  priya: {notes: 'Vegetarian. Collects old travel posters.'},
  omar: {notes: 'Wrote our first cheque. Likes a monthly update, even a short one.'},
};

export const PROFILES: Record<string, Enrichment['dimensions']> = {
  maya: {
    headline: 'VP Product at Northwind. Building tools that small teams love.',
    location: 'London, United Kingdom',
    summary:
      'Product leader with twelve years in analytics and logistics. I like turning messy operations into simple software.',
    currentRole: {title: 'VP Product', organization: 'Northwind', period: '2023 – present'},
    pastRoles: [
      {title: 'Director of Product', organization: 'Tessel', period: '2019 – 2023'},
      {title: 'Product Manager', organization: 'Lumen', period: '2015 – 2019'},
    ],
    education: [
      {title: 'MSc Human-Computer Interaction', organization: 'UCL', period: '2013 – 2014'},
    ],
    skills: ['Product strategy', 'Analytics', 'Pricing', 'User research'],
    languages: ['English', 'Mandarin', 'Portuguese'],
    interests: ['Bouldering', 'Ceramics', 'Urban planning'],
    certifications: [{title: 'Climbing Wall Instructor', organization: null, period: '2021'}],
    volunteering: [{title: 'Mentor', organization: 'Women in Product', period: '2020 – present'}],
    publications: [{title: 'Pilots that convert', organization: 'The Ledger', period: '2025'}],
    honors: [{title: 'Product Leader of the Year', organization: 'Product Summit', period: '2024'}],
  },
  tomas: {
    headline: 'Design Lead at Paperplane',
    location: 'Madrid, Spain',
    currentRole: {title: 'Design Lead', organization: 'Paperplane', period: null},
    pastRoles: [{title: 'Senior Designer', organization: 'Lumen', period: null}],
    skills: ['Design systems', 'Onboarding', 'Prototyping'],
    languages: ['Portuguese', 'Spanish', 'English'],
  },
};
