export const LINK_PREFIX = 'afterword://';

/** Returns the deep link of a screen, such as `afterword://contacts/{id}`. */
export function buildAppLink(...pathSegments: string[]): string {
  return LINK_PREFIX + pathSegments.map(encodeURIComponent).join('/');
}
