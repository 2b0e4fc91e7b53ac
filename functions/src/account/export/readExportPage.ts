import type {ExportCursor, ExportFormat, ExportPage} from '../../../../core/account/exports';
import {CSV_SECTION, VCARD_SECTION} from './contactSections';
import type {ExportSection, ExportSource} from './exportSection';
import {JSON_SECTIONS} from './jsonSections';

/** A page ends with the record that reaches this size, far below a function's limit of 32 MB. */
const PAGE_BYTE_COUNT = 3_000_000;

const SECTIONS: Record<ExportFormat, ExportSection[]> = {
  json: JSON_SECTIONS,
  vcf: [VCARD_SECTION],
  csv: [CSV_SECTION],
};

interface Fragment {
  text: string;
  /** Set when the fragment is a record, after which a page can end. */
  nextCursor?: ExportCursor;
}

async function* readFragments(
  source: ExportSource,
  sections: ExportSection[],
  cursor: ExportCursor,
): AsyncGenerator<Fragment> {
  let {afterId} = cursor;
  for (let {sectionIndex} = cursor; sectionIndex < sections.length; sectionIndex++) {
    const {header, separator, footer, readEntries} = sections[sectionIndex];
    if (afterId === null) {
      yield {text: header};
    }
    for await (const {id, text} of readEntries(source, afterId)) {
      yield {
        text: afterId === null ? text : separator + text,
        nextCursor: {sectionIndex, afterId: id},
      };
      afterId = id;
    }
    yield {text: footer};
    afterId = null;
  }
}

/** Returns the part of the export that starts at `cursor`. The server keeps nothing between pages. */
export async function readExportPage(
  source: ExportSource,
  format: ExportFormat,
  cursor: ExportCursor,
): Promise<ExportPage> {
  const texts: string[] = [];
  let byteCount = 0;
  let recordCount = 0;
  let nextCursor: ExportCursor | null = null;
  for await (const fragment of readFragments(source, SECTIONS[format], cursor)) {
    texts.push(fragment.text);
    byteCount += Buffer.byteLength(fragment.text);
    recordCount += fragment.nextCursor ? 1 : 0;
    if (fragment.nextCursor && byteCount >= PAGE_BYTE_COUNT) {
      nextCursor = fragment.nextCursor;
      break;
    }
  }
  return {base64: Buffer.from(texts.join('')).toString('base64'), recordCount, nextCursor};
}
