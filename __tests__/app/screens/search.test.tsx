import {fireEvent, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {ApiError} from '../../../app/services/apiClient';
import {buildContact, buildTask} from '../../support/factories';
import {
  createFakeBackend,
  enterText,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const FIELD_LABEL = 'Search everything';
const RECORDS = {
  contacts: [
    buildContact({id: 'zoe', name: 'Zoë Adams'}),
    buildContact({name: 'Zoe Gone', deletedAt: 1}),
  ],
  tasks: [buildTask({id: 'guide', title: 'Send the Lisbon guide'})],
};
const TASK_RESULTS = {
  tasks: {
    hits: [{group: 'tasks', collection: 'tasks', id: 'guide', snippet: null, startMs: null}],
    nextCursor: null,
  },
};

/** `respond` receives the body of each search request with a query. */
async function openSearch(respond, path = 'search') {
  const backend = createFakeBackend(RECORDS);
  backend.database.commit.mockResolvedValue(undefined);
  backend.api.request.mockImplementation(async (_method, requestPath, body) => {
    if (requestPath !== '/search' || !respond) {
      throw new ApiError('network', 'The backend is unreachable.');
    }
    return body.query ? respond(body) : {};
  });
  const app = await renderApp({path, backend});
  await flushUpdates();
  return app;
}

test('the query of the route is searched at once', async () => {
  await openSearch(() => TASK_RESULTS, 'search?query=lisbon');

  expect(screen.getByText('Send the Lisbon guide')).toBeOnTheScreen();
});

test('a query without hits says so', async () => {
  await openSearch(() => ({}));
  await enterText(FIELD_LABEL, 'porto');

  expect(screen.getByText('No results for “porto”')).toBeOnTheScreen();
});

test('an unreachable server gives the local results, without deleted contacts, and a notice', async () => {
  await openSearch(null);
  await enterText(FIELD_LABEL, 'zoe');

  expect(screen.getByRole('button', {name: 'People · 1'})).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline. Searching/)).toBeOnTheScreen();
});

test('a slow server gives the local results in the meantime', async () => {
  await openSearch(() => new Promise(noop));
  await enterText(FIELD_LABEL, 'zoe');
  await flushUpdates(3000);

  expect(screen.getByText('Zoë Adams')).toBeOnTheScreen();
});

test('Retry repeats a search that failed on the server', async () => {
  await openSearch(
    jest
      .fn()
      .mockRejectedValueOnce(new ApiError('internal', 'Failed.'))
      .mockReturnValue(TASK_RESULTS),
  );
  await enterText(FIELD_LABEL, 'lisbon');

  await pressButton('Retry');

  expect(screen.getByText('Send the Lisbon guide')).toBeOnTheScreen();
});

test('a late response to an earlier query is ignored', async () => {
  await openSearch(({query}) =>
    query === 'lis' ? new Promise(resolve => setTimeout(resolve, 1000, TASK_RESULTS)) : {},
  );
  await enterText(FIELD_LABEL, 'lis');
  await enterText(FIELD_LABEL, 'listen');
  await flushUpdates(1000);

  expect(screen.getByText('No results for “listen”')).toBeOnTheScreen();
});

test('the index update is skipped only until a record changes', async () => {
  const respond = jest.fn(() => TASK_RESULTS);
  await openSearch(respond);
  await enterText(FIELD_LABEL, 'lisbon');
  expect(respond).toHaveBeenLastCalledWith({query: 'lisbon', skipIndexUpdate: true});

  await pressElement(screen.getByRole('checkbox', {name: 'Send the Lisbon guide'}));

  expect(respond).toHaveBeenLastCalledWith({query: 'lisbon', skipIndexUpdate: false});
});

test('a task can be completed from its hit', async () => {
  const {getRecords} = await openSearch(() => TASK_RESULTS, 'search?query=lisbon');

  await pressElement(screen.getByRole('checkbox', {name: 'Send the Lisbon guide'}));

  expect(getRecords().tasks.guide.status).toBe('done');
});

describe('a submitted query', () => {
  beforeEach(async () => {
    await openSearch(() => TASK_RESULTS);
    await enterText(FIELD_LABEL, 'lisbon');
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await pressButton('Clear');
  });

  test('can be repeated from the recent searches', async () => {
    await pressButton('lisbon');

    expect(screen.getByText('Send the Lisbon guide')).toBeOnTheScreen();
  });

  test('can be removed from the recent searches', async () => {
    await pressButton('Remove “lisbon”');

    expect(screen.getByText('Find anything that was said')).toBeOnTheScreen();
  });
});
