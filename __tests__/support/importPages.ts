import type {Page} from '@playwright/test';
import {chooseFile, getButton, openTab} from './browser';

export async function openImport(page: Page) {
  await openTab(page, 'Contacts');
  await getButton(page, /^Import( contacts)?$/)
    .first()
    .click();
}

export function chooseCsv(page: Page, text: string) {
  return chooseFile(page, /^Spreadsheet/, {
    name: 'contacts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
