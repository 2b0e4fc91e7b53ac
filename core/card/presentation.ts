import compact from 'lodash/compact';
import {formatPhone} from '../contacts/phones';
import {createTranslator, type Translator} from '../i18n/createTranslator';
import {CARD_STRINGS} from './locales';
import type {CardFields} from './types';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)[^\s\p{Cc}]+$/iu;

export type CardTranslator = Translator<typeof CARD_STRINGS.en>;

/** One row of a card, on the public page and in the app's preview. */
export interface CardEntry {
  kind: 'email' | 'phone' | 'link';
  text: string;
  href: string;
}

export function createCardTranslator(language: string): CardTranslator {
  return createTranslator(CARD_STRINGS, {language});
}

export function isAllowedLink(link: string): boolean {
  return ALLOWED_LINK_PATTERN.test(link);
}

export function formatRole(
  {title, company}: Pick<CardFields, 'title' | 'company'>,
  t: CardTranslator,
): string {
  return title && company ? t('role', {title, company}) : title || company;
}

function buildLinkEntry(href: string): CardEntry {
  const text = href.replace(/^[a-z]+:(\/\/(www\.)?)?/i, '').replace(/\/$/, '');
  if (/^mailto:/i.test(href)) {
    return {kind: 'email', text, href};
  }
  return {kind: /^tel:/i.test(href) ? 'phone' : 'link', text, href};
}

/** Security rules cannot inspect list items, so links with another scheme are left out here. */
export function listCardEntries({emails, phones, links}: CardFields): CardEntry[] {
  return [
    ...compact(emails).map((email): CardEntry => ({
      kind: 'email',
      text: email,
      href: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    })),
    ...compact(phones).map((phone): CardEntry => ({
      kind: 'phone',
      text: formatPhone(phone),
      href: `tel:${phone}`,
    })),
    ...links.filter(isAllowedLink).map(buildLinkEntry),
  ];
}
