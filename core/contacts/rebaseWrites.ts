import compact from 'lodash/compact';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import {buildUpdateWrite, type UpdateWrite, type Write} from '../records/writes';
import {buildContactPairWrites, canMergeContacts} from './mergeContacts';
import type {Contact} from './types';

/** These describe the merged record itself, not the person. */
const UNFORWARDED_FIELDS = ['deletedAt', 'purgeAt', 'lastTouchAt'];

type ReadContact = (contactId: string) => Promise<Contact | undefined>;

/** Follows `mergedIntoId` to the contact that holds the data of `contactId`. */
export async function resolveContactId(
  contactId: string,
  readContact: ReadContact,
): Promise<string> {
  const visitedIds = new Set<string>();
  let id = contactId;
  while (!visitedIds.has(id)) {
    visitedIds.add(id);
    id = (await readContact(id))?.mergedIntoId ?? id;
  }
  return id;
}

function isContactUpdate(write: Write): write is UpdateWrite & {collection: 'contacts'} {
  return write.type === 'update' && write.collection === 'contacts';
}

/** Merges the stored contacts. If that would hide or cut data, both stay as they are. */
async function rebaseMerge(
  writes: Write[],
  sourceWrite: UpdateWrite,
  readContact: ReadContact,
  now: number,
): Promise<Write[]> {
  const [source, target] = await Promise.all([
    readContact(sourceWrite.id),
    readContact(sourceWrite.fields.mergedIntoId as string),
  ]);
  if (
    source?.mergedIntoId !== null ||
    target?.deletedAt !== null ||
    !canMergeContacts(target, source)
  ) {
    return [];
  }
  const updatedContacts = await Promise.all(
    writes.filter(isContactUpdate).map(({id}) => readContact(id)),
  );
  return [
    ...buildContactPairWrites(target, source, compact(updatedContacts), now),
    ...writes.filter(write => !isContactUpdate(write)),
  ];
}

async function forwardUpdate(write: Write, readContact: ReadContact): Promise<Write> {
  if (!isContactUpdate(write)) {
    return write;
  }
  const id = await resolveContactId(write.id, readContact);
  return id === write.id ? write : {...write, id, fields: omit(write.fields, UNFORWARDED_FIELDS)};
}

function getReferencedContactId(write: Write): string | undefined {
  if (write.type === 'delete') {
    return undefined;
  }
  const fields = (write.type === 'update' ? write.fields : write.record) as {contactId?: string};
  return isContactUpdate(write) ? write.id : fields.contactId;
}

/** Adapts `writes`, which a phone built from its own copy, to merges on other phones. */
export async function rebaseWrites(
  writes: Write[],
  readContact: ReadContact,
  now: number,
): Promise<Write[]> {
  const sourceWrite = writes
    .filter(isContactUpdate)
    .find(({fields}) => fields.mergedIntoId && fields.deletedAt);
  if (sourceWrite) {
    return rebaseMerge(writes, sourceWrite, readContact, now);
  }
  const createdIds = writes.flatMap(write =>
    'record' in write && write.collection === 'contacts' ? write.id : [],
  );
  const referencedIds = difference(uniq(compact(writes.map(getReferencedContactId))), createdIds);
  const referencedContacts = compact(await Promise.all(referencedIds.map(readContact)));
  return [
    ...(await Promise.all(writes.map(write => forwardUpdate(write, readContact)))),
    // The server replaces the references to a merged contact when its `purgeAt` is due.
    ...referencedContacts
      .filter(({mergedIntoId}) => mergedIntoId)
      .map(({id}) => buildUpdateWrite('contacts', id, {purgeAt: now})),
  ];
}
