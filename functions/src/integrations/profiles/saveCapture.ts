import {getProfileKey} from '../../../../core/contacts/duplicates';
import {createContact} from '../../../../core/contacts/createContact';
import type {Contact} from '../../../../core/contacts/types';
import type {CaptureResult, ProfileCapture} from '../../../../core/integrations/types';
import {buildSetWrite} from '../../../../core/records/writes';
import type {PlatformServices} from '../../platform/featureModule';
import {getRecordRef, stageWrites} from '../../platform/records';
import {createContactMatcher} from '../contactMatcher';
import {buildCaptureWrites, mergeEnrichment} from './mergeCapture';

/** A contact with the same name and another LinkedIn profile is another person. */
function hasOtherProfile(contact: Contact, profileUrl: string): boolean {
  const storedKey = getProfileKey(contact.profileUrl ?? '');
  return storedKey.startsWith('linkedin.com/in/') && storedKey !== getProfileKey(profileUrl);
}

export function saveCapture(
  {firestore, getNow}: Pick<PlatformServices, 'firestore' | 'getNow'>,
  ownerId: string,
  capture: ProfileCapture,
): Promise<CaptureResult> {
  const {name, profileUrl, dimensions} = capture;
  const findContact = createContactMatcher(firestore, ownerId);
  return firestore.runTransaction(async transaction => {
    const now = getNow();
    const match = await findContact(transaction, {
      name,
      profileUrl,
      company: dimensions.currentRole?.organization,
    });
    const isNewContact = !match || hasOtherProfile(match, profileUrl);
    const contact = isNewContact
      ? createContact({ownerId, name, source: 'extension', createdAt: now})
      : match;

    const snapshot = await transaction.get(
      getRecordRef(firestore, ownerId, 'enrichments', contact.id),
    );
    const previousEnrichment = snapshot.data() ?? {
      id: contact.id,
      contactId: contact.id,
      dimensions: {},
      roleChanges: [],
      capturedAt: now,
    };
    const enrichment = mergeEnrichment(previousEnrichment, dimensions, now);
    await stageWrites(firestore, transaction, ownerId, [
      ...(isNewContact ? [buildSetWrite('contacts', contact)] : []),
      ...buildCaptureWrites(contact, capture, previousEnrichment, enrichment),
    ]);
    return {
      isNewContact,
      hasRoleChanged: enrichment.roleChanges !== previousEnrichment.roleChanges,
    };
  });
}
