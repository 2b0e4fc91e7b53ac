// The line syntax that iCalendar (RFC 5545) and vCard (RFC 2426) share.

const MAX_LINE_BYTE_COUNT = 75;

/** Escapes a TEXT value, and drops the control characters that neither format allows. */
export function escapeContentText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/(?!\t)\p{Cc}/gu, '');
}

function getUtf8ByteCount(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + Number(codePoint >= 0x80) + Number(codePoint >= 0x800) + Number(codePoint >= 0x10000);
}

/** Folds `line` at 75 bytes of UTF-8, never inside a character. */
function foldContentLine(line: string): string {
  if (line.length <= MAX_LINE_BYTE_COUNT && /^[ -~]*$/.test(line)) {
    return line;
  }
  let foldedLine = '';
  let lineByteCount = 0;
  for (const character of line) {
    const byteCount = getUtf8ByteCount(character);
    if (lineByteCount + byteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      lineByteCount = 1;
    }
    foldedLine += character;
    lineByteCount += byteCount;
  }
  return foldedLine;
}

/** Folds each line and ends it with CRLF. Falsy entries are left out. */
export function formatContentLines(lines: (string | false | null | undefined)[]): string {
  return lines.map(line => (line ? `${foldContentLine(line)}\r\n` : '')).join('');
}
