import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type IconName = keyof typeof glyphs;

/** A string child becomes a text node, and `false` is left out. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string | false)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children.filter(child => child !== false));
  return element;
}

export function createIcon(name: IconName): HTMLElement {
  return createElement(
    'span',
    {className: 'icon', ariaHidden: 'true'},
    String.fromCodePoint(glyphs[name]),
  );
}

/** The app's empty-state illustration, with a title and a message below it. */
export function createIntroduction(icon: IconName, title: string, message: string): HTMLElement {
  return createElement(
    'section',
    {className: 'introduction'},
    createElement('div', {className: 'illustration'}, createIcon(icon)),
    createElement('h1', {}, title),
    createElement('p', {}, message),
  );
}
