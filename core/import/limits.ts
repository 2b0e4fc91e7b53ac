export const MAX_IMPORT_MEGABYTES = 30;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_CONTACT_COUNT = 20_000;

const REFUSAL_MESSAGES = {
  file_too_large: `The file or its unpacked content exceeds ${MAX_IMPORT_MEGABYTES} MB.`,
  too_many_contacts: `The source has more than ${MAX_IMPORT_CONTACT_COUNT} contacts.`,
  no_contacts: 'The source has no contacts.',
  unsupported_format: 'The file is not a vCard, CSV, Telegram or WhatsApp export.',
  workbook: 'The file is a spreadsheet workbook; save it as CSV.',
  damaged_file: 'The file is truncated or corrupt.',
  unclosed_quote: 'A quoted value has no closing quotation mark.',
};

export interface ImportRefusal {
  code: keyof typeof REFUSAL_MESSAGES;
  rowNumber?: number;
}

/** The source cannot be imported as it is, so a retry does not help. */
export class ImportRefusedError extends Error implements ImportRefusal {
  constructor(
    readonly code: ImportRefusal['code'],
    readonly rowNumber?: number,
  ) {
    super(REFUSAL_MESSAGES[code] + (rowNumber ? ` See row ${rowNumber}.` : ''));
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportRefusedError('file_too_large');
  }
}

export function assertContactCount(contactCount: number): void {
  if (contactCount > MAX_IMPORT_CONTACT_COUNT) {
    throw new ImportRefusedError('too_many_contacts');
  }
}
