import {getFirstName} from '../../../../core/contacts/names';
import {
  applySegmentCorrections,
  getAssignedSpeaker,
} from '../../../../core/interactions/transcript';
import {
  type Interaction,
  OWNER_SPEAKER,
  type TranscriptSegment,
} from '../../../../core/interactions/types';
import {deriveId} from '../../../../core/records/ids';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {createTask} from '../../../../core/tasks/taskWrites';
import {analyzeTranscript} from '../../analysis/analyzeTranscript';
import {loadContactSuggestions} from '../../analysis/contactSuggestions';
import {prepareNote} from '../../analysis/notes/prepareNote';
import type {ActionItem, AnalysisSegment} from '../../analysis/types';
import type {PlatformServices} from '../../platform/featureModule';
import {getCollectionRef, readRecord, stageWrites} from '../../platform/records';
import {getInteractionRef, readTranscript} from '../interactionRefs';
import {type RunKey, transactRun} from './pipelineRuns';
import {type Proposal, reconcileProposals} from './reconcileProposals';

function buildAnalysisSegments(
  segments: TranscriptSegment[],
  interaction: Interaction,
  ownerName?: string,
): AnalysisSegment[] {
  return applySegmentCorrections(segments, interaction.segmentCorrections).map(segment => {
    const isNamedAsOwner = segment.speaker !== '' && segment.speaker === ownerName;
    const speakerId =
      getAssignedSpeaker(interaction.speakerAssignments, segment) ??
      (isNamedAsOwner ? OWNER_SPEAKER : undefined);
    return speakerId
      ? {...segment, speakerRole: speakerId === OWNER_SPEAKER ? 'owner' : 'contact'}
      : segment;
  });
}

function buildProposal(
  item: ActionItem,
  segments: TranscriptSegment[],
  interaction: Interaction,
  now: number,
): Proposal {
  const {startMs} = segments[item.segmentIndex];
  const task = createTask({
    id: deriveId(interaction.id, startMs, item.title),
    ownerId: interaction.ownerId,
    title: item.title,
    priority: item.priority,
    dueAt: item.dueAt,
    hasDueTime: item.hasDueTime,
    assignee: item.assignee,
    contactId: interaction.contactIds[0] ?? null,
    sourceInteractionId: interaction.id,
    sourceStartMs: startMs,
    sourceQuote: item.quote,
    origin: 'extracted',
    proposed: true,
    createdAt: now,
  });
  return {
    task,
    startMs,
    endMs: segments[item.segmentIndex + 1]?.startMs ?? Number.MAX_SAFE_INTEGER,
  };
}

export async function summarizeInteraction(
  services: Omit<PlatformServices, 'auth'>,
  key: RunKey,
  leasedInteraction: Interaction,
): Promise<void> {
  const {firestore, getNow} = services;
  const {ownerId, interactionId} = key;
  const {kind, contactIds} = leasedInteraction;
  const user = await readRecord(firestore, ownerId, 'users', ownerId);
  const language =
    kind === 'note'
      ? await prepareNote(services, key, leasedInteraction, user?.locales ?? [])
      : leasedInteraction.language;
  const onlyContact =
    contactIds.length === 1
      ? await readRecord(firestore, ownerId, 'contacts', contactIds[0])
      : undefined;
  const segments = buildAnalysisSegments(
    await readTranscript(firestore, key),
    leasedInteraction,
    user?.name,
  );
  const analysis = await analyzeTranscript({
    segments,
    language,
    contactName: onlyContact && getFirstName(onlyContact),
    occurredAt: leasedInteraction.occurredAt,
    timeZone: user?.timezone ?? 'UTC',
  });
  const suggestionReasons = await loadContactSuggestions(firestore, leasedInteraction, segments);

  await transactRun(firestore, key, async ({transaction, runRef, interaction}) => {
    const proposalsRef = getInteractionRef(firestore, key).collection('analysis').doc('proposals');
    const previousProposals: Proposal[] =
      (await transaction.get(proposalsRef)).get('proposals') ?? [];
    const storedTasks = await transaction.get(
      getCollectionRef(firestore, ownerId, 'tasks').where(
        'sourceInteractionId',
        '==',
        interactionId,
      ),
    );
    const {proposals, writes} = reconcileProposals(
      previousProposals,
      analysis.actionItems.map(item => buildProposal(item, segments, interaction, getNow())),
      storedTasks.docs.map(document => document.data()),
      interaction.contactIds[0] ?? null,
    );
    await stageWrites(firestore, transaction, ownerId, [
      ...writes,
      buildUpdateWrite('interactions', interactionId, {
        status: 'ready',
        generatedTitle: analysis.title,
        summary: analysis.summaryPoints.map(({text}) => text).join('\n'),
        summaryPoints: analysis.summaryPoints.map(({text, startMs}) => ({text, startMs})),
        keyPhrases: analysis.keyPhrases,
        suggestedContactIds: Object.keys(suggestionReasons),
        suggestionReasons,
      }),
    ]);
    transaction.set(proposalsRef, {proposals});
    transaction.update(runRef, {isFinished: true});
  });
}
