import times from 'lodash/times';
import {analyzeTurns} from './analysisFixture';

const COFFEE_TURNS = [
  'Hello, so good to see you. How are you?',
  "Um, so, we're we're moving to Lisbon in March to open the new studio.",
  'Congratulations! What is the hardest part?',
  'The new studio needs a design lead. We decided on a budget of 90 thousand for the design lead.',
  'Four hours!',
  'The weather was awful on the way here.',
];

/** Each turn has a topic of its own, so none repeats another. */
function buildLongTurns(turnCount: number): string[] {
  return times(turnCount, index => `The item${index} is in the room${index} with the box${index}.`);
}

test('the summary has the news and decisions, without fillers, at their startMs', async () => {
  const {summaryPoints} = await analyzeTurns(COFFEE_TURNS);

  expect(summaryPoints).toEqual(
    expect.arrayContaining([
      {text: "We're moving to Lisbon in March to open the new studio.", startMs: 1000},
      {text: 'We decided on a budget of 90 thousand for the design lead.', startMs: 3000},
    ]),
  );
});

test('the summary leaves out greetings, questions and fragments', async () => {
  const {summaryPoints} = await analyzeTurns(COFFEE_TURNS);

  expect(new Set(summaryPoints.map(({startMs}) => startMs))).toEqual(new Set([1000, 3000]));
});

test('a false start is removed from a point', async () => {
  const {summaryPoints} = await analyzeTurns(['We, uh, we signed the con- contract with Acme.']);

  expect(summaryPoints).toMatchObject([{text: 'We signed the contract with Acme.'}]);
});

test('a ten-second voice note gets one point', async () => {
  const {summaryPoints} = await analyzeTurns([
    'Elin turns forty next month. She wants a small dinner. The harbour has a restaurant.',
  ]);

  expect(summaryPoints).toMatchObject([{text: 'Elin turns forty next month.'}]);
});

test('a long conversation gets seven points', async () => {
  expect((await analyzeTurns(buildLongTurns(200))).summaryPoints).toHaveLength(7);
});

test('the summary reaches the end of a long conversation', async () => {
  const decision = 'We decided to launch the pilot in March.';

  const {summaryPoints} = await analyzeTurns([...buildLongTurns(1000), decision]);

  expect(summaryPoints.at(-1)).toEqual({text: decision, startMs: 1_000_000});
});

test('a statement made twice is one point', async () => {
  const decision = 'We decided to launch the pilot in March.';

  const {summaryPoints} = await analyzeTurns([decision, ...buildLongTurns(50), decision]);

  expect(summaryPoints.filter(({text}) => text === decision)).toHaveLength(1);
});

test('maxSummaryWordCount replaces the limit of seven points', async () => {
  const {summaryPoints} = await analyzeTurns(buildLongTurns(200), {maxSummaryWordCount: 90});

  expect(summaryPoints).toHaveLength(10);
});

test('the key phrases are the noun phrases, recurring ones first', async () => {
  const {keyPhrases} = await analyzeTurns(COFFEE_TURNS);

  expect(keyPhrases).toEqual(['new studio', 'design lead', 'Lisbon', 'budget']);
});

test('there are at most eight key phrases', async () => {
  const turns = buildLongTurns(20);

  expect((await analyzeTurns([...turns, ...turns])).keyPhrases).toHaveLength(8);
});

test('the title joins the first two key phrases', async () => {
  expect((await analyzeTurns(COFFEE_TURNS)).title).toBe('New studio and design lead');
});

test.each([
  ['es', 'El plan de negocio cuesta veinte mil euros.', ['plan de negocio']],
  ['de', 'Die Küche kostet achtzehntausend Euro.', ['Küche']],
  ['ja', '大阪支社はとてもきれいです。', ['大阪支社']],
])('the key phrases in %s leave out verbs and amounts', async (language, text, keyPhrases) => {
  expect(await analyzeTurns([text], {language})).toMatchObject({keyPhrases});
});
