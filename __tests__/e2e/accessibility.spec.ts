import {buildUpdateWrite} from '../../core/records/writes';
import {listAccessibilityViolations} from '../support/accessibility';
import {expect, getText, openTab, signIn, test} from '../support/browser';

for (const theme of ['dark', 'light']) {
  test(`every tab has labelled controls and enough contrast in the ${theme} theme`, async ({
    page,
    demoAccount,
  }) => {
    await demoAccount.commit([buildUpdateWrite('users', demoAccount.ownerId, {theme})]);
    await signIn(page, demoAccount);
    await expect(getText(page, 'Due soon')).toBeVisible();

    for (const tabName of ['Contacts', 'Calendar', 'Tasks', 'Card', 'Feed']) {
      await openTab(page, tabName);
      expect(await listAccessibilityViolations(page), tabName).toEqual([]);
    }
  });
}
