import {
  buildImportBatchWrites,
  buildImportStartWrites,
  createContactImport,
} from '../../core/import/importWrites';
import {createImportPlanner} from '../../core/import/planImport';
import {createEmptyRecords} from '../../core/records/collections';
import {parseContactFile} from '../../functions/src/import/parseContactFile';
import type {SeedContext} from './seedContext';

const CONNECTIONS_CSV = `First Name,Last Name,URL,Email Address,Company,Position,Connected On
Renée,Dubois,https://www.linkedin.com/in/renee-dubois-example,,Lumen Studio,Creative Director,14 Mar 2024
Viktor,Halász,https://www.linkedin.com/in/viktor-halasz-example,,Tramline,Head of Data,02 Oct 2025
Wanjiru,Kamau,https://www.linkedin.com/in/wanjiru-kamau-example,,Savanna Labs,Founder,21 Jun 2026
`;

/** Adds a finished LinkedIn import, which can be undone. */
export async function seedImport({ownerId, getInstant, commit}: SeedContext): Promise<void> {
  const {source, contacts} = parseContactFile({
    fileBytes: Buffer.from(CONNECTIONS_CSV),
    fileName: 'Connections.csv',
    defaultCountry: 'GB',
  });
  const planner = createImportPlanner(['linkedin'], []);
  contacts.forEach((contact, index) => planner.addRow({index, contact, duplicate: null}, 'create'));
  const contactImport = createContactImport({
    id: 'linkedin-import',
    source,
    totalCount: contacts.length,
    createdAt: getInstant(-6, '18:20'),
  });
  await commit([
    ...buildImportStartWrites(ownerId, contactImport),
    ...buildImportBatchWrites(createEmptyRecords(), ownerId, contactImport, {
      index: 0,
      entries: planner.listEntries(),
      isLast: true,
    }),
  ]);
}
