import times from 'lodash/times';
import {expect, getButton, getText, openTab, test} from '../support/browser';
import {dragOverRing} from '../support/circles';
import {buildContact} from '../support/factories';
import {captureScreen, signInForScreenshots} from '../support/screenshots';

test('list, selection and circles', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await openTab(page, 'Contacts');
  await expect(getText(page, 'Partner at Fieldstone')).toBeVisible();
  await captureScreen(page, 'contacts');
  await page.getByLabel('Name, company or tag').fill('xyz');
  await captureScreen(page, 'contacts-no-results');
  await getButton(page, 'Show everyone').click();
  await getButton(page, 'Sort and more').click();
  await captureScreen(page, 'contacts-menu');
  await getButton(page, 'Select contacts').click();
  await page.getByRole('checkbox', {name: /^Amara Bello/}).click();
  await page.getByRole('checkbox', {name: /^Ben Kaplan/}).click();
  await captureScreen(page, 'contacts-selection');
  await getButton(page, 'Merge').click();
  await captureScreen(page, 'contacts-merge');
  await getButton(page, 'Close').click();

  await openTab(page, 'Circles');
  await captureScreen(page, 'circles');
  await dragOverRing(page, getButton(page, 'Ben Kaplan'), 'Regular');
  await captureScreen(page, 'circles-drag');
  await page.mouse.up();

  await openTab(page, 'List');
  await getButton(page, 'Sort and more').click();
  await getButton(page, 'Manage tags').click();
  await getButton(page, /^client/).click();
  await captureScreen(page, 'tags');
});

test('contact detail', async ({page, demoAccount}) => {
  await signInForScreenshots(page, demoAccount);
  await page.goto('/contacts/maya');
  await expect(getText(page, 'Every 2 weeks')).toBeVisible();
  await captureScreen(page, 'contact');
  for (const tab of ['Timeline', 'About', 'Profile']) {
    await openTab(page, tab);
    await page.getByRole('tab', {name: tab}).evaluate(element => element.scrollIntoView());
    await captureScreen(page, `contact-${tab.toLowerCase()}`);
  }
  await getButton(page, 'Brief me').click();
  await captureScreen(page, 'contact-briefing');
  await getButton(page, 'Back').click();
  await getButton(page, 'Ping').click();
  await captureScreen(page, 'ping');
  await getButton(page, 'Close').click();
  await getButton(page, /^Every 2 weeks/).click();
  await captureScreen(page, 'contact-cadence');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await captureScreen(page, 'contact-menu');
});

test('contact form', async ({page, account}) => {
  await signInForScreenshots(page, account);
  await openTab(page, 'Contacts');
  await expect(getText(page, 'Add the people who matter')).toBeVisible();
  await captureScreen(page, 'contacts-empty');
  await account.saveRecords({contacts: [buildContact({tags: ['client', 'climbing']})]});
  await getButton(page, 'Add contact').click();
  await page.getByLabel('Name', {exact: true}).fill('Maya Chen');
  await page.getByLabel('Phone', {exact: true}).fill('123');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'contact-edit');
  await getButton(page, 'Add a date').click();
  await captureScreen(page, 'contact-date');
  await getButton(page, 'Done').click();
  await page.getByLabel('Notes').fill('Met at Web Summit.');
  await captureScreen(page, 'contact-edit-relationship');
  await getButton(page, 'Add tag').click();
  await page.getByLabel('Find or create a tag').fill('cli');
  await captureScreen(page, 'tag-picker');
});

test('long names, crowded rings and deleted contacts', async ({page, account}) => {
  const now = Date.now();
  await account.saveRecords({
    contacts: [
      buildContact({
        id: 'long',
        name: 'Aaliyah Maximiliane Featherstonehaugh-Cholmondeley',
        title: 'Senior Vice President of International Partnerships',
        company: 'The Very Long Company Name Group',
        phones: ['+442079460500'],
      }),
      buildContact({name: 'Lena Fischer', deletedAt: now}),
      ...times(120, index => buildContact({name: `Guest ${index}`, circle: (index % 5) + 1})),
    ],
  });
  await signInForScreenshots(page, account);
  await openTab(page, 'Contacts');
  await getButton(page, /^Aaliyah/).click();
  await openTab(page, 'Profile');
  await captureScreen(page, 'contact-empty');
  await getButton(page, 'Brief me').click();
  await captureScreen(page, 'contact-briefing-empty');
  await page.goto('/contacts');
  await openTab(page, 'Circles');
  await captureScreen(page, 'circles-crowded');
  await openTab(page, 'List');
  await getButton(page, 'Sort and more').click();
  await getButton(page, 'Recently deleted').click();
  await expect(getText(page, 'Lena Fischer')).toBeVisible();
  await captureScreen(page, 'contacts-deleted');
});
