import noop from 'lodash/noop';
import times from 'lodash/times';
import {expect, getButton, getText, goOffline, test} from '../support/browser';
import {buildContact, buildPing, buildTask} from '../support/factories';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

const SEARCH_ROUTE = '**/afterword-api/search';

function getSearchField(page) {
  return page.getByLabel('Search everything');
}

test('search results', async ({page, demoAccount}) => {
  await demoAccount.saveRecords({tasks: [buildTask({title: 'Send Priya the Lisbon guide'})]});
  await signInForScreenshots(page, demoAccount);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');

  await getSearchField(page).fill('lisbon');
  await getSearchField(page).press('Enter');
  await expect(getButton(page, /Call with Hiro.*based in Lisbon/)).toBeVisible();
  await expect(getText(page, /^Still searching/)).toBeHidden();
  await captureScreen(page, 'search-results');

  await getSearchField(page).fill('ma');
  await getSearchField(page).press('Enter');
  await expect(getButton(page, /^People · /)).toBeVisible();
  await captureScreen(page, 'search-prefix');
  await getButton(page, /^Events · /).click();
  await captureScreen(page, 'search-group');

  await getSearchField(page).fill('"winter house"');
  await getSearchField(page).press('Enter');
  await expect(getButton(page, 'New search')).toBeVisible();
  await captureScreen(page, 'search-no-results');
  await getButton(page, 'New search').click();
  await captureScreen(page, 'search-recent');

  await goOffline(page);
  await getButton(page, 'lisbon').click();
  await expect(getText(page, /^You’re offline. Searching/)).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('search with a slow or failing server', async ({page, account}) => {
  await account.saveRecords({
    contacts: [
      buildContact({
        id: 'maya',
        name: 'Maximiliane Alexandra von Hohenzollern-Sigmaringen y Fernández de Córdoba',
        notes:
          '昨年の秋に大阪で初めて会いました。来月から家族と一緒に東京に引っ越す予定だそうです。',
      }),
    ],
    pings: [buildPing({note: '東京の新しいオフィスについて話しました。', at: Date.now()})],
    tasks: times(12, index => buildTask({title: `Send invoice ${index + 1}`})),
  });
  await signInForScreenshots(page, account);
  await page.route(SEARCH_ROUTE, noop);
  await getButton(page, 'Search').click();
  await getSearchField(page).fill('porto');
  await captureScreen(page, 'search-loading');
  await getSearchField(page).fill('東京');
  await expect(getText(page, /^Still searching/)).toBeVisible();
  await captureScreen(page, 'search-slow');

  await page.route(SEARCH_ROUTE, route => {
    const {query, cursor} = route.request().postDataJSON();
    return query === 'invoice' && !cursor
      ? route.continue()
      : route.fulfill({status: 500, json: {code: 'internal'}});
  });
  await getSearchField(page).fill('lisbon');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');

  await getSearchField(page).fill('invoice');
  await expect(getText(page, 'We couldn’t load more results.')).toBeVisible();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-page-error');
});
