import {listActionItems} from './analysisFixture';

test('an action item has the quote and the index of its segment', async () => {
  const items = await listActionItems(['How are you?', "Fine. Um, I'll send the the deck."]);

  expect(items).toMatchObject([
    {title: 'Send the deck', quote: "Um, I'll send the the deck.", segmentIndex: 1},
  ]);
});

test.each([
  ["I'll introduce you to Tomás.", 'Introduce Priya to Tomás'],
  ["I'll get the draft over to you.", 'Send the draft'],
  ['I owe you the photos.', 'Send the photos'],
  ['Could you possibly ask your sister about the flat?', 'Ask their sister about the flat'],
  ["The report is ready. I'll send it tomorrow.", 'Send the report'],
  ["I'll review and sign the lease.", 'Review and sign the lease'],
  ['I need to buy milk, eggs and bread.', 'Buy milk, eggs and bread'],
])('"%s" has the title "%s"', async (text, title) => {
  expect(await listActionItems([text], {contactName: 'Priya'})).toMatchObject([{title}]);
});

test('a contact\'s "my" becomes "their" in the title', async () => {
  expect(await listActionItems(['Hello.', 'Could you review my contract?'])).toMatchObject([
    {title: 'Review their contract', assignee: 'owner'},
  ]);
});

test('unpunctuated speech gives each task its own deadline', async () => {
  const text =
    'okay so i need to book the flights by friday and uh remind me to call the bank tomorrow';

  expect(await listActionItems([text])).toMatchObject([
    {title: 'Book the flights', dueDate: '2027-01-15'},
    {title: 'Call the bank', dueDate: '2027-01-13'},
  ]);
});

test('a promise that is cut between two segments is one task', async () => {
  const segments = [
    {speaker: '', startMs: 0, text: "I'll send you the"},
    {speaker: '', startMs: 2000, text: 'contract by Friday.'},
  ];

  expect(await listActionItems([], {segments})).toMatchObject([{title: 'Send the contract'}]);
});

test.each([
  ["I'll call the bank right away.", 'urgent'],
  ["It's important, I'll call the bank.", 'high'],
  ["I'll call the bank.", 'medium'],
  ["It's not urgent, but I'll call the bank.", 'low'],
])('"%s" has the priority %s', async (text, priority) => {
  expect(await listActionItems([text])).toMatchObject([{priority}]);
});

test('speakerRole overrides the order of the speakers', async () => {
  const segments = [
    {speaker: 'A', speakerRole: 'contact' as const, startMs: 0, text: "I'll send the deck."},
  ];

  expect(await listActionItems([], {segments})).toMatchObject([{assignee: 'contact'}]);
});

describe('repeats', () => {
  test('a promise made twice is one task with the later deadline', async () => {
    const turns = [
      "I'll send the proposal tomorrow.",
      'Great.',
      "I'll email the proposal on Friday.",
    ];

    expect(await listActionItems(turns)).toMatchObject([
      {title: 'Send the proposal', dueDate: '2027-01-15'},
    ]);
  });

  test('a request and its acceptance are one task', async () => {
    const turns = ['Could you call the landlord?', "Sure, I'll do it on Friday."];

    expect(await listActionItems(turns)).toMatchObject([
      {title: 'Call the landlord', assignee: 'contact', dueDate: '2027-01-15'},
    ]);
  });

  test('the same promise from both speakers is two tasks', async () => {
    const turns = ["I'll send the photos.", "I'll send the photos too."];

    expect(await listActionItems(turns)).toMatchObject([
      {assignee: 'owner'},
      {assignee: 'contact'},
    ]);
  });

  test('a plan goes to the speaker who takes it on', async () => {
    const turns = ['We need to book the venue.', "I'll book it."];

    expect(await listActionItems(turns)).toMatchObject([{assignee: 'contact'}]);
  });
});

test('a bare date in a later turn becomes the deadline', async () => {
  const turns = ['Can you send the deck?', 'Yes, by when?', 'By Thursday.'];

  expect(await listActionItems(turns)).toMatchObject([{dueDate: '2027-01-14'}]);
});

test('a date that answers another question is no deadline', async () => {
  const turns = ["I'll send the deck. When is the party?", 'Friday.'];

  expect(await listActionItems(turns)).toMatchObject([{dueAt: null}]);
});

test('the requester\'s own "I can\'t" is no refusal', async () => {
  expect(await listActionItems(["Can you resend the link? I can't find it."])).toHaveLength(1);
});

test.each([
  ['a retracted promise', ["I'll book the room. Actually, never mind."]],
  ['quoted speech', ["He told me, I'll call you tomorrow."]],
  ['a habit', ['I need to call my mother every Sunday.']],
  ['a farewell', ["I'll see you on Friday."]],
  [
    'small talk about drinks',
    ['What are you having?', "I'll get a latte. Can you grab me a water?"],
  ],
])('%s gives no task', async (_name, turns) => {
  expect(await listActionItems(turns)).toEqual([]);
});
