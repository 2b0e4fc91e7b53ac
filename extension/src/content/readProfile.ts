import {readCardLayout} from './cardLayout';
import {readClassicLayout} from './classicLayout';
import {readPublicLayout} from './publicLayout';
import type {PageProfile} from './types';

function hasContent(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/** Returns the dimensions that the page shows, or null when its layout is unknown. */
export function readProfile(page: Document): PageProfile | null {
  const profile = readCardLayout(page) ?? readClassicLayout(page) ?? readPublicLayout(page);
  if (!profile?.name) {
    return null;
  }
  const entries = Object.entries(profile.dimensions).filter(([, value]) => hasContent(value));
  return {...profile, dimensions: Object.fromEntries(entries)};
}
