import escape from 'lodash/escape';
import truncate from 'lodash/truncate';
import {
  type CardEntry,
  type CardTranslator,
  createCardTranslator,
  formatRole,
  listCardEntries,
} from '../../../core/card/presentation';
import type {Card} from '../../../core/card/types';
import {getAvatarColor, getInitials} from '../../../core/design/avatars';
import {PAGE_STYLES} from './pageStyles';

const MAX_ENTRY_TEXT_LENGTH = 80;

const ICON_PATHS = {
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7l8 6 8-6',
  phone: 'M5 4h3l2 5-2 2a12 12 0 0 0 5 5l2-2 5 2v3a1 1 0 0 1-1 1A15 15 0 0 1 4 5a1 1 0 0 1 1-1z',
  link: 'M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M8 12h8',
  save: 'M10 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM3 21a7 6 0 0 1 14 0M20 7v6M17 10h6',
  lock: 'M7 11h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM8 11V7a4 4 0 0 1 8 0v4',
};

interface PageContent {
  language: string;
  /** Open Graph properties, which link previews show. */
  preview: {title: string; description: string} & Record<string, string>;
  bodyHtml: string;
}

function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

function renderDocument({language, preview, bodyHtml}: PageContent, t: CardTranslator): string {
  const previewTags = Object.entries({site_name: t('siteName'), ...preview}).map(
    ([property, content]) => `<meta property="og:${property}" content="${escape(content)}">`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="twitter:card" content="summary">
${previewTags.join('\n')}
<title>${escape(preview.title)}</title>
<link rel="icon" href="data:,">
<style>${PAGE_STYLES}</style>
</head>
<body><main>${bodyHtml}<footer>${t('footer')}</footer></main></body>
</html>`;
}

function renderEntry({kind, text, href}: CardEntry, t: CardTranslator): string {
  const label = escape(truncate(text, {length: MAX_ENTRY_TEXT_LENGTH, omission: '…'}));
  return `<li><a href="${escape(href)}" rel="nofollow">
<span class="tile">${renderIcon(kind)}</span>
<span><b>${label}</b><small>${t(`entryKinds.${kind}`)}</small></span>
</a></li>`;
}

function renderAvatar({ownerId, url, photoUrl, fields}: Card): string {
  return photoUrl
    ? `<img class="avatar" src="${url}/photo" alt="">`
    : `<span class="avatar" style="background: ${getAvatarColor(ownerId)}" aria-hidden="true">${escape(getInitials(fields.name))}</span>`;
}

export function renderCardPage(card: Card, language: string): string {
  const t = createCardTranslator(language);
  const {fields, url, photoUrl} = card;
  const role = formatRole(fields, t);
  const entries = listCardEntries(fields).map(entry => renderEntry(entry, t));
  const preview = {
    type: 'profile',
    title: fields.name,
    description: role || fields.bio || t('description'),
    ...(url && {url}),
    ...(photoUrl && {image: `${url}/photo`}),
  };
  const bodyHtml = `
<header>${renderAvatar(card)}<h1 dir="auto">${escape(fields.name)}</h1><p dir="auto">${escape(role)}</p></header>
<section class="details">
<a class="button" href="${url}/contact.vcf">${renderIcon('save')}${t('saveContact')}</a>
<p class="bio" dir="auto">${escape(fields.bio)}</p>
<ul>${entries.join('')}</ul>
</section>`;
  return renderDocument({language, preview, bodyHtml}, t);
}

export function renderPrivatePage(language: string): string {
  const t = createCardTranslator(language);
  const preview = {title: t('privateTitle'), description: t('privateMessage')};
  const bodyHtml = `
<section class="private">
<span class="avatar">${renderIcon('lock')}</span><h1>${preview.title}</h1><p>${preview.description}</p>
</section>`;
  return renderDocument({language, preview, bodyHtml}, t);
}
