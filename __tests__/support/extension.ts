import {readFile} from 'node:fs/promises';
import {chromium, expect, type Page, test} from '@playwright/test';
import path from 'node:path';
import {getLoopbackUrl, HOST} from '../../dev/addresses';
import {buildDevExtension} from '../../dev/extension/buildDevExtension';
import {PHOTO_URL, PROFILE_URL} from '../extension/profilePages';

/** Starts a Chromium with the built extension. It can resolve no host name. */
export async function launchExtension() {
  const profileDirectory = test.info().outputPath('chromium-profile');
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ignoreDefaultArgs: ['--disable-extensions'],
    args: [
      '--enable-unsafe-extension-debugging',
      '--remote-debugging-port=0',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
    viewport: {width: 1280, height: 800},
  });
  const devTools = await context.browser().newBrowserCDPSession();
  const {id} = await devTools.send('Extensions.loadUnpacked', {
    path: path.resolve(await buildDevExtension('chrome')),
  });
  const [port] = (await readFile(`${profileDirectory}/DevToolsActivePort`, 'utf8')).split('\n');
  const [tab] = context.pages();
  await tab.route(PHOTO_URL, route =>
    route.fulfill({
      path: 'extension/static/icons/128.png',
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  let popup: Page | undefined;

  async function listTargets(type: string) {
    return (await devTools.send('Target.getTargets', {filter: [{type}]})).targetInfos;
  }

  return {
    context,
    async openPage(html: string, url = PROFILE_URL) {
      await tab.route(url, route => route.fulfill({contentType: 'text/html', body: html}));
      await tab.goto(url);
    },
    /** Clicks the toolbar icon, which grants `activeTab`, and returns the popup. */
    async clickIcon() {
      await popup?.close();
      const {targetId} = (await listTargets('tab')).find(({url}) => url === tab.url());
      await devTools.send('Extensions.triggerAction', {id, targetId});
      const popupUrl = `chrome-extension://${id}/popup.html`;
      await expect
        .poll(async () => (await listTargets('page')).map(({url}) => url))
        .toContain(popupUrl);
      // Playwright sees an extension's popup only through a connection that is opened after it.
      const connection = await chromium.connectOverCDP(getLoopbackUrl(Number(port)));
      popup = connection
        .contexts()[0]
        .pages()
        .find(page => page.url() === popupUrl);
      return popup;
    },
  };
}

export async function enterPairingCode(popup: Page, code: string) {
  await popup.getByLabel('Pairing code').fill(code);
  await popup.getByRole('button', {name: 'Pair'}).click();
}
