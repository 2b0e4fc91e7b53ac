import times from 'lodash/times';
import {type Circle, CIRCLES} from '../../../../core/contacts/types';

// Lengths are in ring widths, and the origin is the centre of the board.

const CENTER_RADIUS = 0.55;
export const BOARD_RADIUS = CENTER_RADIUS + CIRCLES.length;
export const AVATAR_DIAMETER = 0.92;

/** The distance from a ring's label to the centre of the nearest avatar. */
const LABEL_CLEARANCE = 1.1;
const MAX_SLOT_COUNT = 12;

export interface Point {
  x: number;
  y: number;
}

/** Returns the radius of the ring's centre line. */
export function getRingRadius(circle: Circle): number {
  return CENTER_RADIUS + circle - 0.5;
}

function getChordAngle(chordLength: number, circle: Circle): number {
  return 2 * Math.asin(chordLength / 2 / getRingRadius(circle));
}

/** The angle between the first and the last slot of a full ring. The label takes the rest. */
function getUsableAngle(circle: Circle): number {
  return 2 * (Math.PI - getChordAngle(LABEL_CLEARANCE, circle));
}

export function getSlotCount(circle: Circle): number {
  const fittingCount = Math.floor(getUsableAngle(circle) / getChordAngle(1, circle)) + 1;
  return Math.min(fittingCount, MAX_SLOT_COUNT);
}

/** Spreads `count` avatars, at most `getSlotCount(circle)`, evenly around the ring. */
export function listSlotPositions(circle: Circle, count: number): Point[] {
  const usableAngle = getUsableAngle(circle);
  const stepAngle = Math.min((2 * Math.PI) / (count + 0.5), usableAngle / Math.max(1, count - 1));
  // Adjacent rings start at different angles, so that their avatars do not line up.
  const offsetAngle = (usableAngle - stepAngle * (count - 1)) * (circle % 2 ? 0.25 : 0.75);
  const startAngle = Math.PI - usableAngle / 2 + offsetAngle;
  const radius = getRingRadius(circle);
  return times(count, index => ({
    x: radius * Math.sin(startAngle + index * stepAngle),
    y: -radius * Math.cos(startAngle + index * stepAngle),
  }));
}

/** Returns the ring at `point`, or null outside the board. The centre counts as circle 1. */
export function findCircleAt({x, y}: Point): Circle | null {
  'worklet';
  const distance = Math.hypot(x, y);
  return distance > BOARD_RADIUS
    ? null
    : (Math.max(1, Math.ceil(distance - CENTER_RADIUS)) as Circle);
}
