import type {SectionItem} from './types';

const LINE_BREAK_MARK = '\u0001';

/** Returns the visible text of `element`, with its line breaks and without its buttons. */
export function readText(element: Element | null | undefined): string {
  if (!element) {
    return '';
  }
  const copy = element.cloneNode(true) as Element;
  copy.querySelectorAll('button, .visually-hidden').forEach(child => child.remove());
  copy.querySelectorAll('br').forEach(lineBreak => lineBreak.replaceWith(LINE_BREAK_MARK));
  return (copy.textContent ?? '')
    .split(LINE_BREAK_MARK)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .trim();
}

function getListDepth(element: Element | null): number {
  const listItem = element?.closest('li');
  return listItem ? 1 + getListDepth(listItem.parentElement) : 0;
}

/** Groups `lineElements` by the element that `findItem` returns; it skips lines without one. */
export function groupLines(
  lineElements: Element[],
  findItem: (line: Element) => Element | null,
): SectionItem[] {
  const linesByItem = new Map<Element, string[]>();
  for (const lineElement of lineElements) {
    const item = findItem(lineElement);
    const text = readText(lineElement);
    if (item && text) {
      linesByItem.set(item, [...(linesByItem.get(item) ?? []), text]);
    }
  }
  const [firstItem = null] = linesByItem.keys();
  return [...linesByItem].map(([item, lines]) => ({
    lines,
    isNested: getListDepth(item) > getListDepth(firstItem),
  }));
}
