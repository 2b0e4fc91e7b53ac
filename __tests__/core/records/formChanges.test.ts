import {getFormChanges} from '../../../core/records/formChanges';

const INITIAL_VALUES = {title: 'Call', notes: 'First'};
const CURRENT_RECORD = {title: 'Remote title', notes: 'First\nRemote'};

test('edited notes keep a line that arrived while the form was open', () => {
  expect(getFormChanges(INITIAL_VALUES, CURRENT_RECORD, {notes: 'First\nLocal'})).toEqual({
    notes: 'First\nRemote\nLocal',
  });
});

test('unedited fields do not revert a remote change', () => {
  expect(getFormChanges(INITIAL_VALUES, CURRENT_RECORD, INITIAL_VALUES)).toEqual({});
});
