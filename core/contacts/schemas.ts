import Joi from 'joi';
import {emailSchema, nameSchema} from '../account/schemas';
import {isValidDate} from './importantDates';
import {CONTACT_LIMITS} from './limits';
import {parsePhone} from './phones';
import {PING_CHANNELS, type PingFields} from './types';

// Schema messages are translation keys.

export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().allow('').max(maxLength).messages({'*': 'validation.tooLong'});
}

/** Converts a phone number to E.164. */
export function createPhoneSchema(region: string): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const phone = parsePhone(text, region);
      if (!phone) {
        return helpers.error('any.invalid');
      }
      return phone.extension ? helpers.error('phone.extension') : phone.number;
    })
    .messages({
      'phone.extension': 'contacts.validation.phoneExtension',
      '*': 'contacts.validation.phone',
    });
}

/** Accepts only web addresses, and adds `https://` to one without a scheme. */
export const webUrlSchema = Joi.string()
  .trim()
  .replace(/^(?![a-z]+:|$)/i, 'https://')
  .max(CONTACT_LIMITS.profileUrlLength)
  .pattern(/^https?:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/i)
  .messages({'*': 'contacts.validation.url'});

export const cadenceDaysSchema = Joi.number().integer().min(1).max(CONTACT_LIMITS.cadenceDays);

export interface PingFormValues extends PingFields {
  contactIds: string[];
  note: string;
}

export const pingFormSchema = Joi.object<PingFormValues>({
  contactIds: Joi.array().min(1),
  channel: Joi.valid(...PING_CHANNELS),
  note: createTextSchema(CONTACT_LIMITS.pingNoteLength),
  at: Joi.number(),
});

export const importantDateSchema = Joi.object({
  kind: Joi.valid('birthday', 'anniversary', 'custom'),
  label: Joi.when('kind', {
    is: 'custom',
    then: Joi.string().trim().max(CONTACT_LIMITS.dateLabelLength).required(),
  }).messages({'string.max': 'validation.tooLong', '*': 'contacts.validation.dateLabel'}),
  month: Joi.number(),
  day: Joi.number(),
  year: Joi.number()
    .empty(['', null])
    .default(null)
    .integer()
    .min(1800)
    .max(2200)
    .custom((year: number, helpers) =>
      isValidDate({...helpers.state.ancestors[0], year}) ? year : helpers.error('date.leapYear'),
    )
    .messages({
      'date.leapYear': 'contacts.validation.leapYear',
      '*': 'contacts.validation.year',
    }),
});

/** The text fields of the contact form. An empty string is a field without a value. */
export interface ContactTextValues {
  name: string;
  company: string;
  title: string;
  profileUrl: string;
  notes: string;
  emails: {value: string}[];
  phones: {value: string}[];
}

/** Other keys pass unchanged: pickers set them, and produce only valid values. */
export function createContactSchema(region: string): Joi.ObjectSchema {
  return Joi.object<ContactTextValues>({
    name: nameSchema,
    company: createTextSchema(CONTACT_LIMITS.textLength),
    title: createTextSchema(CONTACT_LIMITS.textLength),
    profileUrl: webUrlSchema.allow(''),
    notes: createTextSchema(CONTACT_LIMITS.notesLength),
    emails: Joi.array().items(Joi.object({value: emailSchema.lowercase().allow('')})),
    phones: Joi.array().items(Joi.object({value: createPhoneSchema(region).allow('')})),
  }).unknown();
}
