import difference from 'lodash/difference';
import {buildTouchRemovalWrites, buildTouchWrites, type TouchRecords} from '../contacts/touches';
import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite, type Write} from '../records/writes';
import type {Task} from '../tasks/types';
import type {Interaction} from './types';

export const MAX_INTERACTION_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;

export type NewInteractionFields = Pick<
  Interaction,
  'id' | 'ownerId' | 'kind' | 'language' | 'occurredAt'
> &
  Partial<Pick<Interaction, 'channel' | 'contactIds' | 'eventId' | 'title' | 'durationSec'>>;

export function createInteraction(fields: NewInteractionFields): Interaction {
  return {
    channel: 'app',
    contactIds: [],
    dismissedContactIds: [],
    eventId: null,
    title: null,
    notes: '',
    segmentCorrections: {},
    correctedSummaryPoints: null,
    speakerAssignments: {},
    status: 'uploading',
    failedStep: null,
    error: null,
    audioKey: null,
    durationSec: 0,
    waveformPeaks: [],
    transcriptVersion: 0,
    generatedTitle: null,
    summary: null,
    summaryPoints: [],
    keyPhrases: [],
    suggestedContactIds: [],
    suggestionReasons: {},
    ...fields,
  };
}

function buildOccurrenceWrites({id, ownerId, contactIds}: Interaction, at: number): Write[] {
  return [
    buildActivityWrite({ownerId, type: 'interaction', refId: id, at}),
    ...buildTouchWrites(contactIds, at),
  ];
}

function listSourcedTasks(records: TouchRecords, interactionId: string): Task[] {
  return Object.values(records.tasks).filter(task => task.sourceInteractionId === interactionId);
}

export function buildInteractionCreationWrites(interaction: Interaction): Write[] {
  return [
    buildCreateWrite('interactions', interaction),
    ...buildOccurrenceWrites(interaction, interaction.occurredAt),
  ];
}

export function buildInteractionDateWrites(
  records: TouchRecords,
  interaction: Interaction,
  occurredAt: number,
): Write[] {
  return [
    buildUpdateWrite('interactions', interaction.id, {occurredAt}),
    ...buildTouchRemovalWrites(records, interaction.contactIds, interaction.id),
    ...buildOccurrenceWrites(interaction, occurredAt),
  ];
}

/**
 * Sets the linked contacts. The interaction's unfinished tasks take the first linked contact when
 * they have none, or when theirs is being unlinked.
 */
export function buildContactLinkWrites(
  records: TouchRecords,
  interaction: Interaction,
  contactIds: string[],
): Write[] {
  const addedIds = difference(contactIds, interaction.contactIds);
  const removedIds = difference(interaction.contactIds, contactIds);
  const reassignedTasks = listSourcedTasks(records, interaction.id).filter(
    ({status, contactId}) => status !== 'done' && (!contactId || removedIds.includes(contactId)),
  );
  return [
    buildUpdateWrite(
      'interactions',
      interaction.id,
      {},
      {arrayUnion: {contactIds: addedIds}, arrayRemove: {contactIds: removedIds}},
    ),
    ...reassignedTasks.map(({id}) =>
      buildUpdateWrite('tasks', id, {contactId: contactIds[0] ?? null}),
    ),
    ...buildTouchWrites(addedIds, interaction.occurredAt),
    ...buildTouchRemovalWrites(records, removedIds, interaction.id),
  ];
}

/** Deletes the interaction and its proposed tasks. Accepted tasks stay, without their source. */
export function buildInteractionDeletionWrites(
  records: TouchRecords,
  interaction: Interaction,
): Write[] {
  const clearedSource = {sourceInteractionId: null, sourceStartMs: null, sourceQuote: null};
  return [
    buildDeleteWrite('interactions', interaction.id),
    buildActivityDeleteWrite('interaction', interaction.id),
    ...listSourcedTasks(records, interaction.id).map(({id, proposed}) =>
      proposed ? buildDeleteWrite('tasks', id) : buildUpdateWrite('tasks', id, clearedSource),
    ),
    ...buildTouchRemovalWrites(records, interaction.contactIds, interaction.id),
  ];
}
