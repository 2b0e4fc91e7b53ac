import iconv from 'iconv-lite';
import {decode as decodeQuotedPrintable} from 'libqp';
import {assertContactCount} from '../../../../core/import/limits';
import {decodeText} from '../../files/decodeText';

export interface CardProperty {
  /** Apple ties a property to its label with a group such as `item1`. */
  group: string;
  /** Upper case. */
  name: string;
  /** As written, each with its leading semicolon. */
  parameters: string;
  /** Unfolded, but still encoded and escaped. */
  rawValue: string;
}

const PROPERTY_START = /^(?:([\w-]{1,80})\.)?([\w-]{1,200}) ?(;(?:"[^"]{0,2000}"|[^":]){0,2000})?:/;
const CARD_BOUNDARY = /^\s*(BEGIN|END) ?: ?VCARD\s*$/i;
const QUOTED_PRINTABLE = /QUOTED-PRINTABLE/i;
const BASE64 = /;(ENCODING=)?(B|BASE64)(;|$)/i;

export function getParameter({parameters}: CardProperty, name: string): string | undefined {
  return new RegExp(`;${name}="?([^;"]+)`, 'i').exec(parameters)?.[1];
}

function decodeValue(property: CardProperty): string {
  function decodeBytes(bytes: Buffer): string {
    const charset = getParameter(property, 'CHARSET') ?? '';
    return iconv.encodingExists(charset) ? iconv.decode(bytes, charset) : (decodeText(bytes) ?? '');
  }

  if (QUOTED_PRINTABLE.test(property.parameters)) {
    // Characters outside ASCII were decoded with the file.
    return property.rawValue
      .replaceAll('=\r\n', '')
      .replace(/[ -~]+/g, run =>
        run.includes('=') ? decodeBytes(decodeQuotedPrintable(run)) : run,
      );
  }
  return BASE64.test(property.parameters)
    ? decodeBytes(Buffer.from(property.rawValue, 'base64'))
    : property.rawValue;
}

/** Returns the decoded value, split at each `separator` that is not escaped. */
export function readComponents(property: CardProperty, separator: ';' | null): string[] {
  // Quoted-printable has its own line breaks, so there `C:\new` is not an escape sequence.
  const tokenPattern = QUOTED_PRINTABLE.test(property.parameters)
    ? /(\\[;,]|;)/
    : /(\\[\\nN;,:"]|;)/;
  const components = [''];
  decodeValue(property)
    .split(tokenPattern)
    .forEach((token, index) => {
      const isEscapeSequence = index % 2 === 1 && token.length === 2;
      if (token === separator) {
        components.push('');
      } else {
        components[components.length - 1] += isEscapeSequence
          ? token[1].replace(/n/i, '\n')
          : token;
      }
    });
  return components;
}

export function readText(property: CardProperty): string {
  return readComponents(property, null)[0].trim();
}

function splitLines(text: string): string[] {
  // Concatenated files can lack the line break between two cards.
  return text.replace(/^(END:VCARD)(?=\ufeff?BEGIN:VCARD)/gim, '$1\n').split(/\r{0,2}\n|\r/);
}

/** Returns the properties of each card of a vCard 2.1, 3.0 or 4.0 file. */
export function readCards(text: string): CardProperty[][] {
  const cards: CardProperty[][] = [];
  let openCards: CardProperty[][] = [];
  let hasSoftLineBreak = false;

  for (const line of splitLines(text)) {
    const card = openCards.at(-1);
    const property = card?.at(-1);
    const isFolded = property !== undefined && (line[0] === ' ' || line[0] === '\t');
    const boundary = isFolded ? undefined : CARD_BOUNDARY.exec(line)?.[1].toUpperCase();

    if (boundary === 'END') {
      openCards.pop();
    } else if (boundary === 'BEGIN' && property?.name === 'AGENT') {
      // vCard 2.1 nests the card of the contact's agent, which is no contact of its own.
      openCards.push([]);
    } else if (boundary === 'BEGIN') {
      openCards = [[]];
      assertContactCount(cards.push(openCards[0]));
    } else if (property && (hasSoftLineBreak || isFolded)) {
      property.rawValue += hasSoftLineBreak ? `\r\n${line}` : line.slice(1);
    } else {
      const match = PROPERTY_START.exec(line);
      if (match) {
        const [start, group = '', name, parameters = ''] = match;
        card?.push({
          group: group.toLowerCase(),
          name: name.toUpperCase(),
          parameters,
          rawValue: line.slice(start.length),
        });
      } else if (property && line) {
        // Some writers neither fold nor escape the line breaks of a value.
        property.rawValue += `\n${line}`;
      }
    }
    hasSoftLineBreak = line.endsWith('=') && QUOTED_PRINTABLE.test(card?.at(-1)?.parameters ?? '');
  }
  return cards;
}
