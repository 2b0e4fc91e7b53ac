import type {User} from '../../../../core/account/types';
import {createContact} from '../../../../core/contacts/createContact';
import {buildMergeFieldWrites, canMergeFields} from '../../../../core/contacts/mergeFields';
import {getDisplayName} from '../../../../core/contacts/names';
import {ImportRefusedError} from '../../../../core/import/limits';
import {getStorableFields, type StorableFields} from '../../../../core/import/storableFields';
import type {ImportedContact} from '../../../../core/import/types';
import {buildSetWrite} from '../../../../core/records/writes';
import {parseContactFile} from '../../import/parseContactFile';
import {getCollectionRef, stageWrites} from '../../platform/records';
import {type ContactMatcher, createContactMatcher} from '../contactMatcher';
import type {BotContext} from './botContext';

/** A longer list belongs in the app's Import, which has a preview and Undo. */
const MAX_CONTACT_COUNT = 50;

function parseContacts(fileBytes: Buffer, {phoneRegion, language}: User): ImportedContact[] {
  try {
    const {contacts} = parseContactFile({
      fileBytes,
      fileName: 'shared.vcf',
      defaultCountry: phoneRegion,
      language,
    });
    return contacts.filter(getDisplayName);
  } catch (error) {
    if (error instanceof ImportRefusedError) {
      return [];
    }
    throw error;
  }
}

/** Adds `incoming` or merges it into its duplicate, and returns its line of the reply. */
function saveContact(
  {services: {firestore, getNow}, user, t}: BotContext,
  findContact: ContactMatcher,
  incoming: StorableFields,
): Promise<string> {
  return firestore.runTransaction(async transaction => {
    const duplicate = await findContact(transaction, incoming);
    const match = duplicate && canMergeFields(duplicate, incoming) ? duplicate : undefined;
    const contact =
      match ??
      createContact({
        ownerId: user.id,
        name: getDisplayName(incoming),
        source: 'bot',
        createdAt: getNow(),
      });
    const dates = await transaction.get(
      getCollectionRef(firestore, user.id, 'importantDates').where('contactId', '==', contact.id),
    );
    const writes = buildMergeFieldWrites(
      contact,
      incoming,
      dates.docs.map(document => document.data()),
    );
    await stageWrites(
      firestore,
      transaction,
      user.id,
      match ? writes : [buildSetWrite('contacts', contact), ...writes],
    );
    const matchOutcome = writes.length > 0 ? 'merged' : 'unchanged';
    return t(`contacts.${match ? matchOutcome : 'created'}`, {name: contact.name});
  });
}

/** Saves the contacts in `vCardBytes`, and returns the text of the reply. */
export async function receiveVCards(context: BotContext, vCardBytes: Buffer): Promise<string> {
  const {services, user, t} = context;
  const contacts = parseContacts(vCardBytes, user);
  if (contacts.length === 0) {
    return t('contacts.unreadable');
  }
  if (contacts.length > MAX_CONTACT_COUNT) {
    return t('contacts.tooMany', {maxCount: MAX_CONTACT_COUNT});
  }
  const findContact = createContactMatcher(services.firestore, user.id);
  const lines: string[] = [];
  for (const contact of contacts) {
    const invalidValues = contact.validationErrors
      .filter(({field}) => field === 'phone' || field === 'email')
      .map(({value}) => value);
    lines.push(await saveContact(context, findContact, getStorableFields(contact, user.language)));
    lines.push(...invalidValues.map(value => t('contacts.invalidValue', {value})));
  }
  return lines.join('\n');
}
