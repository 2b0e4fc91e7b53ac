import uniqBy from 'lodash/uniqBy';
import {buildUpdateWrite, type Write} from '../records/writes';
import {CONTACT_LIMITS} from './limits';
import type {Contact} from './types';

export interface TagCount {
  tag: string;
  contactCount: number;
}

/** Tags that differ only in letter case are the same tag. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

/** Returns `text` as a tag, in the spelling of `existingTags` where it is one of them. */
export function normalizeTag(text: string, existingTags: string[] = []): string {
  const tag = text.replace(/\s+/g, ' ').trim().slice(0, CONTACT_LIMITS.tagLength);
  return existingTags.find(existingTag => getTagKey(existingTag) === getTagKey(tag)) ?? tag;
}

/** Returns the tags in use, most used first. */
export function countTags(contacts: Pick<Contact, 'tags'>[]): TagCount[] {
  const counts = new Map<string, number>();
  for (const {tags} of contacts) {
    tags.forEach(tag => counts.set(tag, (counts.get(tag) ?? 0) + 1));
  }
  return Array.from(counts, ([tag, contactCount]) => ({tag, contactCount})).sort(
    (a, b) => b.contactCount - a.contactCount || (a.tag < b.tag ? -1 : 1),
  );
}

/** Removes `removedTags` and adds `addedTags`. A contact that would not change gets no write. */
export function buildTagWrites(
  contacts: Contact[],
  addedTags: string[],
  removedTags: string[],
): Write[] {
  return contacts.flatMap(({id, tags}) => {
    const keptTags = tags.filter(tag => !removedTags.includes(tag));
    const newTags = uniqBy([...keptTags, ...addedTags], getTagKey)
      .filter(tag => !keptTags.includes(tag))
      .slice(0, CONTACT_LIMITS.tagCount - keptTags.length);
    const transforms = {arrayRemove: {tags: removedTags}, arrayUnion: {tags: newTags}};
    const isChanged = newTags.length > 0 || keptTags.length < tags.length;
    return isChanged ? [buildUpdateWrite('contacts', id, {}, transforms)] : [];
  });
}
