import compact from 'lodash/compact';
import escapeHtml from 'lodash/escape';
import {GRADIENTS, PALETTES, RADII, type Tone} from '../../../../core/design/tokens';

interface EmailLink {
  label: string;
  url: string;
}

export interface EmailItem {
  title: string;
  details: string;
  url: string;
}

export interface EmailSection {
  title: string;
  tone: Tone;
  items: EmailItem[];
}

/** Every string is plain text. */
export interface EmailContent {
  language: string;
  subject: string;
  heading: string;
  introduction: string;
  sections?: EmailSection[];
  /** With `isSubmit`, the button posts to `url`, which works on a page and not in an e-mail. */
  action?: EmailLink & {isSubmit?: boolean};
  footer?: string;
  unsubscribe?: EmailLink;
}

// Mail clients drop style sheets, so every style is inline.
const COLORS = PALETTES.light;
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${COLORS.background};color:${COLORS.text};font:15px/21px -apple-system,'Segoe UI',Roboto,Arial,sans-serif`,
  page: 'max-width:560px;margin:0 auto;word-break:break-word',
  header: `padding:28px 24px;border-radius:${RADII.card}px;color:${COLORS.onFill};background-color:${GRADIENTS.highlight[1]};background-image:linear-gradient(135deg,${GRADIENTS.highlight.join(',')})`,
  heading: 'margin:12px 0 6px;font-size:26px;line-height:32px',
  section: `margin-top:12px;padding:18px 24px 6px;border-radius:${RADII.card}px;background:${COLORS.card}`,
  item: `padding:12px 0;border-top:1px solid ${COLORS.divider}`,
  itemTitle: `color:${COLORS.text};font-weight:600;text-decoration:none`,
  caption: `color:${COLORS.secondary};font-size:13px;line-height:18px`,
  button: `display:inline-block;padding:15px 32px;border:0;border-radius:${RADII.pill}px;background:${COLORS.fill};color:${COLORS.onFill};font:inherit;font-weight:600;text-decoration:none;cursor:pointer`,
};

function renderLink({label, url}: EmailLink, style: string): string {
  return `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`;
}

function renderItem({title, details, url}: EmailItem): string {
  return `<div style="${STYLES.item}">
${renderLink({label: title, url}, STYLES.itemTitle)}
<div style="${STYLES.caption}">${escapeHtml(details)}</div>
</div>`;
}

function renderSection({title, tone, items}: EmailSection): string {
  return `<div style="${STYLES.section}">
<h2 style="margin:0 0 12px;font-size:16px;color:${COLORS[tone]}">${escapeHtml(title)}</h2>
${items.map(renderItem).join('\n')}
</div>`;
}

function renderAction(action: NonNullable<EmailContent['action']>): string {
  return action.isSubmit
    ? `<form method="post" action="${escapeHtml(action.url)}"><button style="${STYLES.button}">${escapeHtml(action.label)}</button></form>`
    : renderLink(action, STYLES.button);
}

export function renderEmailHtml({
  sections = [],
  action,
  unsubscribe,
  ...content
}: EmailContent): string {
  return `<!doctype html>
<html lang="${escapeHtml(content.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.page}">
<div style="${STYLES.header}">
<strong>Afterword</strong>
<h1 style="${STYLES.heading}">${escapeHtml(content.heading)}</h1>
<div style="white-space:pre-line">${escapeHtml(content.introduction)}</div>
</div>
${sections.map(renderSection).join('\n')}
<div style="margin:24px 0;text-align:center">${action ? renderAction(action) : ''}</div>
<div style="${STYLES.caption};text-align:center">
${escapeHtml(content.footer)} ${unsubscribe ? renderLink(unsubscribe, STYLES.caption) : ''}
</div>
</div>
</body>
</html>`;
}

function renderSectionText({title, items}: EmailSection): string {
  return [
    title,
    ...items.map(item => compact([`- ${item.title}`, item.details]).join('\n  ')),
  ].join('\n');
}

export function renderEmailText({
  sections = [],
  action,
  unsubscribe,
  ...content
}: EmailContent): string {
  return compact([
    `${content.heading}\n${content.introduction}`,
    ...sections.map(renderSectionText),
    action && `${action.label}: ${action.url}`,
    content.footer,
    unsubscribe && `${unsubscribe.label}: ${unsubscribe.url}`,
  ]).join('\n\n');
}
