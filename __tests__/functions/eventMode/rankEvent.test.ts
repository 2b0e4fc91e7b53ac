import {isRecommended} from '../../../core/eventMode/agenda';
import {DAY_MS} from '../../../core/time/durations';
import {rankEvent} from '../../../functions/src/eventMode/ranking/rankEvent';
import {MAYA_ATTENDEE} from '../../support/calendar';
import {buildCard} from '../../support/cardFactory';
import {buildEnrichment} from '../../support/contactFactories';
import {
  buildAgendaItem,
  buildExhibitor,
  buildParticipant,
  buildSummit,
} from '../../support/eventMode';
import {buildContact, buildUser, NOW} from '../../support/factories';

function computeRanking({goals = '', ...fields}) {
  return rankEvent({
    now: NOW,
    user: buildUser(),
    event: buildSummit({goals}),
    card: undefined,
    vocabulary: [],
    keyPhraseLists: [],
    contacts: [],
    enrichments: [],
    exhibitors: [],
    agendaItems: [],
    participants: [],
    ...fields,
  });
}

function rankDescriptions(descriptions: string[], fields: object) {
  const exhibitors = [...descriptions, 'Office furniture'].map(description =>
    buildExhibitor({name: 'Acme', description}),
  );
  return computeRanking({exhibitors, ...fields}).exhibitors;
}

describe('exhibitors', () => {
  test.each([
    ['Product analytics', {goals: 'Find an analytics partner'}, 'Matches your goal “analytics”'],
    ['We recruit designers', {goals: 'Hire a designer'}, 'Matches your goal “designer”'],
    ['Venture capital for founders', {goals: 'Meet investors'}, 'Related to your goal “investors”'],
    ['Seed fund', {goals: 'Close our seed round'}, 'Related to your goal “seed round”'],
    ['AI-powered search', {goals: 'Learn about AI'}, 'Matches your goal “AI”'],
    ['Café equipment', {goals: 'cafes'}, 'Matches your goal “cafes”'],
    ['産業用ロボットの開発', {goals: 'ロボットを探す'}, 'Matches your goal “ロボット”'],
    [
      'Industrial robots',
      {card: buildCard({fields: {title: '', bio: 'I build robots'}}).fields},
      'Your card mentions “robots”',
    ],
    ['SOC 2 reports', {vocabulary: ['SOC 2']}, '“SOC 2” is in your vocabulary'],
    [
      'Climbing walls',
      {contacts: [buildContact({tags: ['climbing']})]},
      'Matches your tag “climbing”',
    ],
    [
      'Onboarding research',
      {keyPhraseLists: [['onboarding'], ['Onboarding']]},
      '“onboarding” came up in 2 conversations',
    ],
  ])('"%s" gets its reason from %j', (description, fields, expectedReason) => {
    expect(rankDescriptions([description], fields)[0].reason).toBe(expectedReason);
  });

  test('German goals match inflected German descriptions', () => {
    const fields = {goals: 'Ich suche Anbieter für Batterien', user: buildUser({locales: ['de']})};

    expect(
      rankDescriptions(
        ['Wir bauen die leichteste Batterie für den Verkehr und die Industrie'],
        fields,
      )[0].reason,
    ).toBe('Matches your goal “Batterien”');
  });

  test('a whole goal outranks a part of it, which outranks a tag', () => {
    const [whole, part, tag, unrelated] = rankDescriptions(
      ['Battery recycling', 'Paper recycling', 'Climbing walls'],
      {
        goals: 'battery recycling',
        contacts: [buildContact({tags: ['climbing']})],
      },
    ).map(({score}) => score);

    expect([whole <= 1, whole > part, part > tag, tag > 0, unrelated]).toEqual([
      true,
      true,
      true,
      true,
      0,
    ]);
  });

  test('the acronym IT does not match the pronoun', () => {
    const scores = rankDescriptions(['Managed IT', 'We ship it fast'], {
      goals: 'Find help with IT',
    });

    expect(scores.map(({score}) => score > 0)).toEqual([true, false, false]);
  });

  test('the closest contact who works there is named, whatever the legal form', () => {
    const contacts = [
      buildContact({id: 'far', company: 'KUMO LABS'}),
      buildContact({id: 'near', company: 'Kumo Labs, Inc.', circle: 2}),
    ];

    expect(computeRanking({contacts, exhibitors: [buildExhibitor()]}).exhibitors).toEqual([
      {score: 0.52, reason: '', contactId: 'near', contactCount: 2},
    ]);
  });

  test('with nothing to go on, no exhibitor has a score', () => {
    expect(rankDescriptions(['Product analytics'], {})).toMatchObject([
      {score: null},
      {score: null},
    ]);
  });
});

test('only the agenda item that matches a goal is recommended', () => {
  const agendaItems = [
    buildAgendaItem({title: 'Raising a seed round'}),
    buildAgendaItem({title: 'Lunch'}),
  ];

  expect(
    computeRanking({goals: 'Close our seed round', agendaItems}).agendaItems.map(isRecommended),
  ).toEqual([true, false]);
});

describe('matches', () => {
  const user = buildUser({background: 'UCL, Lumen Ltd; climbing'});

  test.each([
    [{jobTitle: 'Investor'}, 'Matches your goal “investors”'],
    [{school: 'ucl'}, 'Also studied at ucl'],
    [{company: 'Lumen'}, 'You both have worked at Lumen'],
    [{interests: 'Jazz, Climbing'}, 'Shares your interest “Climbing”'],
  ])('a participant with %j is a match', (fields, expectedReason) => {
    const participants = [buildParticipant(fields), buildParticipant({name: 'Paulo Mendes'})];

    expect(computeRanking({goals: 'Meet investors', user, participants}).matches).toMatchObject([
      {name: 'Lena Fischer', reason: expectedReason},
    ]);
  });

  test('a captured profile supplies the school of a participant who is a contact', () => {
    const ranking = computeRanking({
      user,
      participants: [buildParticipant({email: 'lena@example.com'})],
      contacts: [buildContact({id: 'lena', emails: ['lena@example.com']})],
      enrichments: [
        buildEnrichment({
          id: 'lena',
          dimensions: {education: [{title: 'MSc', organization: 'UCL', period: null}]},
        }),
      ],
    });

    expect(ranking.matches).toMatchObject([{contactId: 'lena', reason: 'Also studied at UCL'}]);
  });

  test('an overdue contact on the invitation is a match', () => {
    const ranking = computeRanking({
      event: buildSummit({attendees: [MAYA_ATTENDEE]}),
      contacts: [
        buildContact({
          id: 'maya',
          emails: [MAYA_ATTENDEE.email],
          cadenceDays: 7,
          lastTouchAt: NOW - 8 * DAY_MS,
        }),
      ],
    });

    expect(ranking.matches).toMatchObject([
      {contactId: 'maya', participantId: null, reason: 'You’re overdue for a catch-up'},
    ]);
  });

  test('the owner is not a match', () => {
    expect(
      computeRanking({user, participants: [buildParticipant({email: user.email, school: 'UCL'})]})
        .matches,
    ).toEqual([]);
  });
});
