import {Unzip, UnzipInflate} from 'fflate';
import {assertByteCount, assertContactCount, ImportRefusedError} from '../../../core/import/limits';

/** Inflates to at most about 16 MB, so the limit is checked before memory can run out. */
const INPUT_CHUNK_BYTE_COUNT = 16_384;
const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
const TEXT_ENTRY = /^(?!__MACOSX\/).*\.(vcf|vcard|csv|tsv|txt|json)$/i;
/** Parts of Excel, OpenDocument and Numbers files. */
const WORKBOOK_ENTRY = /^(xl\/|content\.xml$|Index\/.*\.iwa$)/;

export interface ArchiveEntry {
  name: string;
  bytes: Buffer;
}

export function isArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Unpacks the text files of a ZIP archive. It counts real bytes, since declared sizes can be false. */
export function unpackArchive(archive: Buffer): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  let startedEntryCount = 0;
  let byteCount = 0;
  const unzip = new Unzip(file => {
    if (WORKBOOK_ENTRY.test(file.name)) {
      throw new ImportRefusedError('workbook');
    }
    if (!TEXT_ENTRY.test(file.name)) {
      return;
    }
    assertContactCount(++startedEntryCount);
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      assertByteCount(byteCount);
      chunks.push(chunk);
      if (isFinal) {
        entries.push({name: file.name, bytes: Buffer.concat(chunks)});
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (let offset = 0; offset < archive.length; offset += INPUT_CHUNK_BYTE_COUNT) {
      const endOffset = offset + INPUT_CHUNK_BYTE_COUNT;
      unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    }
  } catch (error) {
    throw error instanceof ImportRefusedError ? error : new ImportRefusedError('damaged_file');
  }
  if (entries.length < startedEntryCount) {
    throw new ImportRefusedError('damaged_file');
  }
  return entries;
}
