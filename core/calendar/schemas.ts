import Joi from 'joi';
import {
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_NOTES_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  MAX_ATTENDEE_COUNT,
} from './events';
import type {EventDetails, EventOwnerFields} from './types';

// Schema messages are translation keys.

export const ICLOUD_SERVER_URL = 'https://caldav.icloud.com';

/** Adds `https://` to an address without a scheme, and replaces `webcal://` with it. */
const calendarUrlSchema = Joi.string()
  .trim()
  .replace(/^webcals?:\/\/|^(?![a-z]+:\/\/|$)/i, 'https://')
  .max(2000)
  .pattern(/^https?:\/\/[^\s/?#.]+\.[^\s/?#]+([/?#].*)?$/i)
  .required()
  .messages({'*': 'calendar.validation.url'});

export interface IcsCredentials {
  url: string;
}

export interface CalDavCredentials extends IcsCredentials {
  username: string;
  password: string;
}

export const icsCredentialsSchema = Joi.object<IcsCredentials>({url: calendarUrlSchema});

export const calDavCredentialsSchema = Joi.object<CalDavCredentials>({
  url: calendarUrlSchema,
  username: Joi.string().trim().max(254).required().messages({'*': 'calendar.validation.username'}),
  password: Joi.string().max(1000).required().messages({'*': 'validation.password'}),
});

export type EventFormValues = EventDetails & Pick<EventOwnerFields, 'notes' | 'professional'>;

/** Other keys pass unchanged: pickers and switches set them. */
export const eventFormSchema = Joi.object<EventFormValues>({
  title: Joi.string()
    .trim()
    .max(MAX_EVENT_TITLE_LENGTH)
    .messages({'string.max': 'validation.tooLong', '*': 'validation.title'}),
  endAt: Joi.number().greater(Joi.ref('startAt')).messages({'*': 'calendar.validation.endAt'}),
  location: Joi.string()
    .trim()
    .empty(['', null])
    .default(null)
    .max(MAX_EVENT_LOCATION_LENGTH)
    .messages({'*': 'validation.tooLong'}),
  attendees: Joi.array().max(MAX_ATTENDEE_COUNT).messages({'*': 'calendar.validation.attendees'}),
  notes: Joi.string().allow('').max(MAX_EVENT_NOTES_LENGTH).messages({'*': 'validation.tooLong'}),
}).unknown();
