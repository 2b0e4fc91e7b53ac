import type {ColumnField, DateOrder} from '../../../../core/import/columns';
import {
  addDetail,
  addPhone,
  addSingleValue,
  createRawContact,
  getDateKind,
  joinParts,
  parsePhotoUri,
} from '../../../../core/import/rawContacts';
import type {RawContact} from '../../../../core/import/types';
import type {TableRow} from '../../files/readTable';
import {addDateText} from '../parseDateText';

/** Google's separator of several values in one cell. */
export const VALUE_SEPARATOR = ':::';
/** Outlook's exports have more columns than this, and fill some of them for every contact. */
const MIN_OUTLOOK_COLUMN_COUNT = 40;
const OUTLOOK_DEFAULT =
  /^(normaa?le?|false|falsch|aus|faux|falso|onwaar|unspecified|keine angabe|non spécifié|sin especificar|não especificado|non specificato|niet opgegeven|обычн..|ложь|не определен|標準|指定なし|普通|未指定)$/i;
const EXCHANGE_ADDRESS = /^\/o=/i;

export interface RowColumn {
  header: string;
  field: ColumnField;
  /** The column that labels this one, as Google's `Event 1 - Label` does `Event 1 - Value`. */
  labelIndex: number | undefined;
}

function addValue(
  contact: RawContact,
  field: ColumnField,
  label: string,
  value: string,
  dateOrder: DateOrder,
): void {
  switch (field) {
    case 'name':
    case 'company':
    case 'title':
      return addSingleValue(contact, field, value);
    case 'phone':
      return addPhone(contact, label, value);
    case 'birthday':
    case 'anniversary':
    case 'customDate':
      return addDateText(
        contact,
        getDateKind(field === 'customDate' ? label : field),
        value,
        dateOrder,
      );
    case 'tags':
      return value.split(/[;,|\n]/).forEach(tag => contact.tags.push(tag));
    case 'details':
      return addDetail(contact, label, value);
    case 'email':
      contact.emails.push(EXCHANGE_ADDRESS.test(value) ? '' : value);
      return;
    case 'profileUrl':
      contact.urls.push(value);
      return;
    case 'notes':
      contact.notes.push(value);
      return;
    case 'photo':
      contact.photoUri = parsePhotoUri(value);
  }
}

export function convertRow(
  {rowNumber, cells}: TableRow,
  columns: RowColumn[],
  dateOrder: DateOrder,
): RawContact {
  const contact = createRawContact({rowNumber});
  const parts: Partial<Record<ColumnField, string>> = {};
  const isOutlookLayout = columns.length >= MIN_OUTLOOK_COLUMN_COUNT;

  cells.forEach((cell, index) => {
    const {field, header, labelIndex} = columns[index];
    if (!cell || (field === 'details' && isOutlookLayout && OUTLOOK_DEFAULT.test(cell))) {
      return;
    }
    const label =
      (labelIndex !== undefined && cells[labelIndex]?.replace(/^\* /, '')) ||
      (field === 'phone' ? '' : header);
    for (const value of field === 'notes' ? [cell] : cell.split(VALUE_SEPARATOR)) {
      addValue(contact, field, label, value.trim(), dateOrder);
    }
    parts[field] = parts[field] ? `${parts[field]} ${cell}` : cell;
  });

  contact.name ||= joinParts([parts.givenName, parts.middleName, parts.familyName]);
  const birthday = joinParts([parts.birthDayOfMonth, parts.birthMonth, parts.birthYear], '/');
  addDateText(contact, getDateKind('birthday'), birthday, 'dayFirst');
  // Outlook repeats the name and the address in each address's display name.
  contact.details = contact.details.filter(
    ({value}) =>
      value !== contact.name &&
      !contact.emails.slice(0, 3).some(email => value === email || value.endsWith(`(${email})`)),
  );
  return contact;
}
