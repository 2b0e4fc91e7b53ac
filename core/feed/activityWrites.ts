import {buildDeleteWrite, buildSetWrite, type Write} from '../records/writes';
import type {ActivityItem, ActivityType} from './types';

/** A record has at most one activity item, so the id follows from the record. */
export function getActivityId(type: ActivityType, refId: string): string {
  return `${type}-${refId}`;
}

/** Adds the record to the Feed at `at`, or moves it there. */
export function buildActivityWrite(fields: Omit<ActivityItem, 'id'>): Write {
  return buildSetWrite('activityItems', {id: getActivityId(fields.type, fields.refId), ...fields});
}

export function buildActivityDeleteWrite(type: ActivityType, refId: string): Write {
  return buildDeleteWrite('activityItems', getActivityId(type, refId));
}
