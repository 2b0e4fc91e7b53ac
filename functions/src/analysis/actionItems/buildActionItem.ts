import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import type {TaskAssignee} from '../../../../core/tasks/types';
import type {ActionItem} from '../types';
import type {ActionMention} from './findMentions';
import {OTHER_PARTY} from './parties';

const MAX_TITLE_LENGTH = 80;

function formatTitle(
  {title, sentence: {language}}: ActionMention,
  speakerRole: TaskAssignee,
  contactName?: string,
): string {
  const {partyNames, possessives} = language.grammar?.actions ?? {};
  const names = {owner: partyNames?.owner, contact: contactName ?? partyNames?.contact};
  const listenerRole = OTHER_PARTY[speakerRole];
  const replacements = new Map([
    ['{speaker}', names[speakerRole]],
    ['{listener}', names[listenerRole]],
    ['{speakerPossessive}', possessives?.[speakerRole]],
    ['{listenerPossessive}', possessives?.[listenerRole]],
  ]);
  const fullTitle = title.replace(/\{\w+\}/g, match => replacements.get(match) ?? match);
  return upperFirst(truncate(fullTitle, {length: MAX_TITLE_LENGTH, separator: ' ', omission: '…'}));
}

export function buildActionItem(
  mention: ActionMention,
  speakerRoles: TaskAssignee[],
  contactName?: string,
): ActionItem {
  const {quote, segmentIndex} = mention.sentence;
  return {
    title: formatTitle(mention, speakerRoles[segmentIndex], contactName),
    dueAt: mention.deadline?.dueAt ?? null,
    hasDueTime: mention.deadline?.hasDueTime ?? false,
    priority: mention.priority,
    assignee: mention.assignee,
    quote,
    segmentIndex,
  };
}
