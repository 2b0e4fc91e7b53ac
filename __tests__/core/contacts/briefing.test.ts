import times from 'lodash/times';
import {buildBriefing} from '../../../core/contacts/briefing';
import {DAY_MS} from '../../../core/time/durations';
import {
  buildEnrichment,
  buildImportantDate,
  buildPastEvent,
  ROLE_CHANGE,
} from '../../support/contactFactories';
import {buildContact, buildInteraction, buildPing, buildTask, NOW} from '../../support/factories';

function getBriefing(input = {}) {
  return buildBriefing({
    contact: buildContact({id: 'maya', emails: ['Maya@example.com']}),
    interactions: [],
    tasks: [],
    pings: [],
    importantDates: [],
    events: [],
    now: NOW,
    timeZone: 'UTC',
    ...input,
  });
}

test('a contact without records has no history', () => {
  expect(getBriefing()).toEqual({contactId: 'maya', hasHistory: false, lines: []});
});

test('only the last five interactions are used, newest first', () => {
  const interactions = times(7, index =>
    buildInteraction({id: String(index), contactIds: ['maya'], occurredAt: index}),
  );

  const {lines} = getBriefing({interactions});

  expect(lines.map(({source}) => source.id)).toEqual(['6', '5', '4', '3', '2']);
});

test('a summary line uses the corrected text and leads to its position in the audio', () => {
  const interaction = buildInteraction({
    id: 'call',
    contactIds: ['maya'],
    summaryPoints: [{text: 'Two themes.', startMs: 4000}],
    correctedSummaryPoints: [{text: 'Two teams.', startMs: 4000}],
  });

  expect(getBriefing({interactions: [interaction]}).lines).toMatchObject([
    {text: 'Two teams.', source: {type: 'interaction', id: 'call', startMs: 4000}},
  ]);
});

test('open tasks are listed in both directions', () => {
  const tasks = [
    buildTask({contactId: 'maya', title: 'Theirs', assignee: 'contact'}),
    buildTask({contactId: 'maya', title: 'Mine'}),
    buildTask({contactId: 'maya', status: 'done'}),
    buildTask({contactId: 'maya', proposed: true}),
    buildTask({contactId: 'david'}),
  ];

  expect(getBriefing({tasks}).lines).toMatchObject([
    {kind: 'ownerTask', text: 'Mine'},
    {kind: 'contactTask', text: 'Theirs'},
  ]);
});

test('upcoming dates and a role change are listed but are no history', () => {
  const briefing = getBriefing({
    importantDates: [buildImportantDate(), buildImportantDate({month: 7})],
    enrichment: buildEnrichment({roleChanges: [ROLE_CHANGE]}),
  });

  expect(briefing).toMatchObject({
    hasHistory: false,
    lines: [
      {kind: 'birthday', at: Date.parse('2027-01-13T12:00Z')},
      {kind: 'roleChange', text: 'VP Product, Northwind', detail: 'Director, Tessel'},
    ],
  });
});

test('notes come from pings, the contact and earlier events', () => {
  const attendees = [{name: 'Maya', email: 'maya@example.com', contactId: null}];
  const {lines} = getBriefing({
    contact: buildContact({id: 'maya', emails: ['Maya@example.com'], notes: 'Climbs'}),
    pings: [buildPing({note: 'Sent the guide'})],
    events: [
      buildPastEvent([], {attendees, notes: 'Liked the demo'}),
      buildPastEvent(['maya'], {endAt: NOW + DAY_MS, notes: 'Not over yet'}),
      buildPastEvent(['david'], {notes: 'Someone else'}),
    ],
  });

  expect(lines.map(({text}) => text)).toEqual(['Sent the guide', 'Climbs', 'Liked the demo']);
});
