import {findSegmentIndex, getAssignedSpeaker} from '../../../core/interactions/transcript';

const segments = [
  {speaker: 'A', startMs: 100, text: 'First'},
  {speaker: 'A', startMs: 900, text: 'Second'},
];

test.each([
  [0, -1],
  [899, 0],
  [900, 1],
])('findSegmentIndex at %i ms returns %i', (positionMs, expectedIndex) => {
  expect(findSegmentIndex(segments, positionMs)).toBe(expectedIndex);
});

test('a segment assignment overrides the assignment of its label', () => {
  const assignments = {'label:A': 'owner', 'segment:900': 'maya'};

  expect(segments.map(segment => getAssignedSpeaker(assignments, segment))).toEqual([
    'owner',
    'maya',
  ]);
});
