import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {getRecordPath} from '../records/collections';
import {buildUpdateWrite, type Write} from '../records/writes';
import type {Interaction, SummaryPoint, TranscriptPart, TranscriptSegment} from './types';

export function getTranscriptPath(ownerId: string, interactionId: string): string {
  return `${getRecordPath(ownerId, 'interactions', interactionId)}/transcriptParts`;
}

export function joinTranscriptParts(parts: TranscriptPart[]): TranscriptSegment[] {
  return [...parts].sort((a, b) => a.index - b.index).flatMap(part => part.segments);
}

/** Returns `segments` with the owner's corrections in place of the recognized text. */
export function applySegmentCorrections(
  segments: TranscriptSegment[],
  corrections: Interaction['segmentCorrections'],
): TranscriptSegment[] {
  return segments.map(segment =>
    segment.startMs in corrections ? {...segment, text: corrections[segment.startMs]} : segment,
  );
}

/** Returns the owner's version of the summary, or else the generated one. */
export function getSummaryPoints(interaction: Interaction): SummaryPoint[] {
  return interaction.correctedSummaryPoints ?? interaction.summaryPoints;
}

/** Returns the index of the segment that contains `positionMs`, or -1 before the first segment. */
export function findSegmentIndex(segments: TranscriptSegment[], positionMs: number): number {
  return sortedLastIndexBy<{startMs: number}>(segments, {startMs: positionMs}, 'startMs') - 1;
}

function getSegmentKey(segment: TranscriptSegment): string {
  return `segment:${segment.startMs}`;
}

function getLabelKey(segment: TranscriptSegment): string {
  return `label:${segment.speaker}`;
}

/** Returns `OWNER_SPEAKER`, a contact id, or undefined when the owner has named no speaker. */
export function getAssignedSpeaker(
  assignments: Interaction['speakerAssignments'],
  segment: TranscriptSegment,
): string | undefined {
  return assignments[getSegmentKey(segment)] ?? assignments[getLabelKey(segment)];
}

/** Assigns `speakerId` to `segment` alone, or to every segment with its label. `null` clears it. */
export function buildSpeakerWrite(
  interactionId: string,
  segment: TranscriptSegment,
  scope: 'segment' | 'label',
  speakerId: string | null,
): Write {
  const speakerAssignments =
    scope === 'segment'
      ? {[getSegmentKey(segment)]: speakerId}
      : {[getSegmentKey(segment)]: null, [getLabelKey(segment)]: speakerId};
  return buildUpdateWrite('interactions', interactionId, {}, {mapEntries: {speakerAssignments}});
}
