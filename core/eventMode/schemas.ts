import Joi from 'joi';
import {emailSchema} from '../account/schemas';
import {MAX_EVENT_GOALS_LENGTH} from '../calendar/events';
import {CONTACT_LIMITS} from '../contacts/limits';
import {createTextSchema} from '../contacts/schemas';
import {MAX_BACKGROUND_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH} from './limits';
import type {EventList} from './types';

// Schema messages are translation keys.

function createRequiredLabelSchema(missingMessage: string): Joi.StringSchema {
  return Joi.string()
    .trim()
    .max(MAX_LABEL_LENGTH)
    .messages({'string.max': 'validation.tooLong', '*': missingMessage});
}

const nameSchema = createRequiredLabelSchema('validation.name');
const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

export const LIST_ITEM_SCHEMAS: Record<EventList, Joi.ObjectSchema> = {
  exhibitors: Joi.object({name: nameSchema, description: descriptionSchema, booth: labelSchema}),
  agendaItems: Joi.object({
    title: createRequiredLabelSchema('validation.title'),
    description: descriptionSchema,
    location: labelSchema,
    startAt: Joi.number(),
    endAt: Joi.number().greater(Joi.ref('startAt')).messages({'*': 'calendar.validation.endAt'}),
  }),
  participants: Joi.object({
    name: nameSchema,
    email: emailSchema.lowercase().allow(''),
    jobTitle: labelSchema,
    company: labelSchema,
    school: labelSchema,
    interests: descriptionSchema,
  }),
};

export interface GoalsFormValues {
  goals: string;
  background: string;
}

export const goalsFormSchema = Joi.object<GoalsFormValues>({
  goals: createTextSchema(MAX_EVENT_GOALS_LENGTH),
  background: createTextSchema(MAX_BACKGROUND_LENGTH),
});

export interface EncounterFormValues {
  name: string;
  company: string;
  note: string;
}

export const encounterFormSchema = Joi.object<EncounterFormValues>({
  name: nameSchema,
  company: labelSchema,
  note: createTextSchema(CONTACT_LIMITS.pingNoteLength),
});
