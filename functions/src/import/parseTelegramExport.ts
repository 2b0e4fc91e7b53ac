import Joi from 'joi';
import {parsePhone} from '../../../core/contacts/phones';
import {assertContactCount, ImportRefusedError} from '../../../core/import/limits';
import {createRawContact, joinParts} from '../../../core/import/rawContacts';
import type {RawContact} from '../../../core/import/types';

interface TelegramContact {
  first_name?: string;
  last_name?: string;
  phone_number?: string;
}

const textSchema = Joi.alternatives(Joi.string(), Joi.number().cast('string')).empty(['', null]);
const listSchema = Joi.array<TelegramContact[]>().items(
  Joi.object({first_name: textSchema, last_name: textSchema, phone_number: textSchema}).unknown(),
);

function readContactList(text: string): unknown {
  try {
    return JSON.parse(text).contacts?.list;
  } catch {
    throw new ImportRefusedError('damaged_file');
  }
}

/** Telegram's own numbers are international, with or without the plus sign. */
function addPlusSign(phone: string): string {
  return /^[1-9]/.test(phone) && phone.replace(/\D/g, '').length > 10 && parsePhone(`+${phone}`, '')
    ? `+${phone}`
    : phone;
}

/** Reads `result.json` of Telegram Desktop. */
export function parseTelegramExport(text: string): RawContact[] {
  const list = readContactList(text);
  if (!Array.isArray(list)) {
    return [];
  }
  assertContactCount(list.length);
  const result = listSchema.validate(list);
  if (result.error) {
    throw new ImportRefusedError('damaged_file');
  }
  return result.value.map(contact =>
    createRawContact({
      name: joinParts([contact.first_name, contact.last_name]),
      phones: [addPlusSign(contact.phone_number ?? '')],
    }),
  );
}
