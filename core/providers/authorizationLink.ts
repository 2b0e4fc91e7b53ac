import {buildAppLink} from '../navigation/links';

/** The deep link through which the browser returns an OAuth response to the app. */
export const AUTHORIZATION_LINK = buildAppLink('oauth');

/** React Native's `URLSearchParams` truncates a value at `=`, which a code can contain. */
export function getQueryParameter(link: string, name: 'state' | 'code' | 'error'): string | null {
  const value = new RegExp(`[?&]${name}=([^&#]*)`).exec(link)?.[1];
  return value ? decodeURIComponent(value) : null;
}
