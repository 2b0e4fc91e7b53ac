import type {Contact, ImportantDateFields} from '../contacts/types';
import type {Provider} from '../providers/types';
import type {TableLayout} from './columns';
import type {ImportRefusal} from './limits';
import type {IMPORT_STRINGS} from './locales';

export type ImportSource =
  'vcard' | 'csv' | 'linkedin' | 'telegram' | 'whatsapp' | 'device' | Provider;

export interface ContactImport {
  id: string;
  source: ImportSource;
  status: 'importing' | 'done' | 'undoing' | 'undone';
  /** The selected rows. Once the import is done, it equals `createdCount + mergedCount`. */
  totalCount: number;
  createdCount: number;
  mergedCount: number;
  skippedCount: number;
  /** The contacts that Undo has deleted. */
  removedCount: number;
  /** Advances with each batch's writes, so that no batch is applied twice. */
  nextBatchIndex: number;
  createdAt: number;
}

/** The source's own text, or the key of a label that is written in the owner's language. */
export type DetailLabel = string | {key: keyof typeof IMPORT_STRINGS.en};

/** A value that a contact has no field for. It becomes a line of the notes. */
export interface LabeledValue {
  label: DetailLabel;
  value: string;
}

/** A contact as its source spells it. */
export interface RawContact {
  name: string;
  company: string;
  title: string;
  emails: string[];
  phones: string[];
  urls: string[];
  tags: string[];
  notes: string[];
  details: LabeledValue[];
  importantDates: ImportantDateFields[];
  photoUri: string | null;
  /** The row of a table. Other sources are numbered in order. */
  rowNumber?: number;
}

/** `name`: nothing identifies the contact. `notes`: they are too long. */
export interface ValidationError {
  field: 'name' | 'phone' | 'email' | 'notes';
  value: string;
}

/** `phones` and `emails` hold only the valid values. `name` can be empty. */
export interface ImportedContact extends Pick<
  Contact,
  'name' | 'emails' | 'phones' | 'company' | 'title' | 'profileUrl' | 'tags' | 'notes'
> {
  /** Starts at 1. */
  rowNumber: number;
  importantDates: ImportantDateFields[];
  photoDataUri: string | null;
  /** A photo that must be loaded or scaled down before it can be stored. */
  pendingPhotoUri: string | null;
  validationErrors: ValidationError[];
}

export interface ParsedContacts {
  source: ImportSource;
  contacts: ImportedContact[];
  /** Null unless the source is a table. */
  table: TableLayout | null;
}

/** `contacts` is the first of `pageCount` pages. `contentId` is a hash of all of them. */
export type PreviewResponse =
  (ParsedContacts & {contentId: string; pageCount: number}) | {refusal: ImportRefusal};
