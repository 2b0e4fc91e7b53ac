import fc from 'fast-check';
import {
  AVATAR_DIAMETER,
  BOARD_RADIUS,
  findCircleAt,
  getSlotCount,
  listSlotPositions,
} from '../../../app/screens/contacts/circles/circleLayout';
import {CIRCLES} from '../../../core/contacts/types';

test('avatars never overlap, for any number in each ring', () => {
  const countsArbitrary = fc.tuple(...CIRCLES.map(circle => fc.nat(getSlotCount(circle))));

  fc.assert(
    fc.property(countsArbitrary, counts => {
      const points = CIRCLES.flatMap((circle, index) => listSlotPositions(circle, counts[index]));
      const distances = points.flatMap((a, index) =>
        points.slice(index + 1).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
      );

      expect(Math.min(...distances)).toBeGreaterThan(AVATAR_DIAMETER);
    }),
    {seed: 1, examples: [[CIRCLES.map(getSlotCount)]]},
  );
});

test.each(CIRCLES)('a drop on any slot of circle %d selects that circle', circle => {
  const circles = listSlotPositions(circle, getSlotCount(circle)).map(findCircleAt);

  expect(new Set(circles)).toEqual(new Set([circle]));
});

test.each([
  [0, 1],
  [BOARD_RADIUS + 0.01, null],
])('a drop at distance %d selects circle %s', (x, expectedCircle) => {
  expect(findCircleAt({x, y: 0})).toBe(expectedCircle);
});
