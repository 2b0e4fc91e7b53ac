import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import {pMapIterable} from 'p-map';
import {formatVCard} from '../../../../core/contacts/formatVCard';
import type {Contact, ImportantDate} from '../../../../core/contacts/types';
import {readPhotoDataUri} from '../../card/cardStore';
import {getCollectionRef, queryRecords} from '../../platform/records';
import {CSV_HEADER, formatContactRow} from './contactCsv';
import {
  type ExportSection,
  type ExportSource,
  READ_CONCURRENCY,
  readRecordBatches,
} from './exportSection';

type ContactFormatter = (
  contact: Contact,
  dates: ImportantDate[],
  source: ExportSource,
) => string | Promise<string>;

/** `contacts` must be in the order of their ids. */
function readImportantDates(
  {firestore, ownerId}: ExportSource,
  contacts: Contact[],
): Promise<ImportantDate[]> {
  return queryRecords(
    getCollectionRef(firestore, ownerId, 'importantDates')
      .where('contactId', '>=', contacts[0].id)
      .where('contactId', '<=', contacts[contacts.length - 1].id),
  );
}

function createContactSection(header: string, formatContact: ContactFormatter): ExportSection {
  return {
    header,
    separator: '',
    footer: '',
    async *readEntries(source, afterId) {
      for await (const contacts of readRecordBatches(source, 'contacts', afterId)) {
        const datesByContactId = groupBy(await readImportantDates(source, contacts), 'contactId');
        yield* pMapIterable(
          contacts.filter(
            ({deletedAt, mergedIntoId}) => deletedAt === null && mergedIntoId === null,
          ),
          async contact => ({
            id: contact.id,
            text: await formatContact(contact, datesByContactId[contact.id] ?? [], source),
          }),
          {concurrency: READ_CONCURRENCY},
        );
      }
    },
  };
}

export const CSV_SECTION = createContactSection(CSV_HEADER, formatContactRow);

export const VCARD_SECTION = createContactSection(
  '',
  async (contact, importantDates, {firestore}) =>
    formatVCard({
      ...contact,
      importantDates,
      urls: compact([contact.profileUrl]),
      note: contact.notes,
      photoDataUri: await readPhotoDataUri(firestore, contact),
    }),
);
