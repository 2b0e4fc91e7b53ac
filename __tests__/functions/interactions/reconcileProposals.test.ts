import {reconcileProposals} from '../../../functions/src/interactions/pipeline/reconcileProposals';
import {applyToRecords, buildRecords, buildTask} from '../../support/factories';

function buildProposal(id, startMs) {
  return {task: buildTask({id, proposed: true}), startMs, endMs: startMs + 1000};
}

const previousProposal = buildProposal('previous', 0);

function listTaskIds(storedTasks, nextProposal = buildProposal('next', 200)) {
  const {writes} = reconcileProposals([previousProposal], [nextProposal], storedTasks, null);
  return Object.keys(applyToRecords(buildRecords({tasks: storedTasks}), writes).tasks);
}

test('an unedited proposal is replaced', () => {
  expect(listTaskIds([previousProposal.task])).toEqual(['next']);
});

test('the time range of an accepted task gets no new proposal', () => {
  expect(listTaskIds([{...previousProposal.task, proposed: false}])).toEqual(['previous']);
});

test('an edited proposal is kept', () => {
  expect(listTaskIds([{...previousProposal.task, assignee: 'contact'}])).toEqual(['previous']);
});

test('the time range of a rejected task gets no new proposal', () => {
  expect(listTaskIds([])).toEqual([]);
});

test('a proposal outside the reviewed time ranges is added', () => {
  expect(listTaskIds([], buildProposal('next', 1000))).toEqual(['next']);
});
