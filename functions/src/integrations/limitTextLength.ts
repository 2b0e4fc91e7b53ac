/** Limits `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function limitTextLength(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
