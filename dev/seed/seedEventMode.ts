import {createEvent} from '../../core/calendar/events';
import {buildEventCreationWrites} from '../../core/calendar/eventWrites';
import {createContact} from '../../core/contacts/createContact';
import {buildEncounterWrites} from '../../core/eventMode/encounters';
import {EVENT_LISTS, type EventList} from '../../core/eventMode/types';
import {buildCreateWrite, buildUpdateWrite} from '../../core/records/writes';
import {MINUTE_MS} from '../../core/time/durations';
import {planListImport} from '../../functions/src/eventMode/lists/planListImport';
import {updateRanking} from '../../functions/src/eventMode/ranking/updateRanking';
import type {SeedContext} from './seedContext';

const SUMMIT_LISTS: Record<EventList, string> = {
  exhibitors: `Company;Stand;Description
Kumo Labs;A12;Product analytics for small teams
Fieldstone;C3;Seed fund for B2B software
Paperplane;B7;Onboarding research and design
Harbor Ventures;C5;Venture capital for European founders
Vaultline;D2;SOC 2 audits and a secure data room
Ledgerly;D9;Cap table and equity plans for start-ups
Chartwell;A15;Dashboards and metrics for revenue teams
Good Hires;E1;Recruiting for product and engineering
Sika Pay;B2;Mobile payments across West Africa
Polyglot;E4;App localization in forty languages
Deskbird Supply;F6;Furniture for hybrid offices
Roast & Co;F1;Speciality beans, delivered weekly`,
  agendaItems: `Start;End;Session;Room;Description
09:30;10:15;Opening keynote: the next ten years of product;Main stage;
10:30;11:15;Raising a seed round in a slow market;Main stage;Three investors on what gets a yes
10:45;11:30;Analytics without a data team;Room 2;With Hiro Sato of Kumo Labs
11:45;12:30;Onboarding that people finish;Room 3;
12:30;13:45;Lunch;Riverside hall;
14:00;14:45;From pilot to paid: pricing for B2B;Room 2;
15:00;16:00;Office hours with angels;Lounge;Ten-minute slots, first come, first served
17:00;18:00;Closing drinks;Terrace;`,
  participants: `Name;Job title;Company;School;Interests
Inês Carvalho;Seed investor;Tejo Capital;;Developer tools, sailing
Omar Ghani;Angel investor;;;
Hiro Sato;Founder;Kumo Labs;;Analytics, cycling
Marta Nowak;Head of Analytics;Brisk;UCL;
Felix Braun;Engineering Manager;Lumen;;Climbing
Aisha Rahman;Product Designer;Northstar;UCL;Typography
Paulo Mendes;Event Producer;Product Summit;;
Chloé Girard;Account Executive;Polyglot;;Running`,
};

const MEETUP_PEOPLE = [
  [
    'Noor Haddad',
    'Head of Product',
    'Relay',
    'Wants a demo for her team before their planning week.',
  ],
  ['Sam Whitlock', 'Founder', 'Tidepool', 'Offered an introduction to his seed investor.'],
  ['Eva Novak', 'Data Engineer', 'Brisk', 'Thinking about her next role. Send her our job post.'],
];

async function seedSummit({
  services: {firestore, fileStore},
  ownerId,
  now,
  commit,
}: SeedContext): Promise<void> {
  const scope = {firestore, ownerId, eventId: 'product-summit'};
  await commit([buildUpdateWrite('users', ownerId, {background: 'UCL, Lumen, climbing'})]);
  for (const list of EVENT_LISTS) {
    await commit((await planListImport(scope, fileStore, list, {text: SUMMIT_LISTS[list]})).writes);
  }
  await updateRanking(scope, now);
}

/** An event that is over, with three people to follow up with. */
async function seedMeetup({
  ownerId,
  timezone,
  now,
  getInstant,
  commit,
}: SeedContext): Promise<void> {
  const event = createEvent(
    {
      id: 'founders-night',
      ownerId,
      title: 'Founders Night',
      startAt: getInstant(-1, '18:30'),
      endAt: getInstant(-1, '21:30'),
      timeZone: timezone,
      location: 'The Trampery, Old Street, London',
      professional: true,
      goals: 'Meet early customers and a data engineer',
      customPosition: {lat: 51.5265, lng: -0.0858},
    },
    now,
  );
  const encounterWrites = MEETUP_PEOPLE.flatMap(([name, title, company, note], index) => {
    const metAt = event.startAt + (index + 1) * 35 * MINUTE_MS;
    const contact = createContact({
      ownerId,
      name,
      title,
      company,
      source: 'event',
      createdAt: metAt,
    });
    return [
      buildCreateWrite('contacts', contact),
      ...buildEncounterWrites(event, contact, note, metAt),
    ];
  });
  await commit([...buildEventCreationWrites(event, now), ...encounterWrites]);
}

export async function seedEventMode(context: SeedContext): Promise<void> {
  await seedMeetup(context);
  await seedSummit(context);
}
