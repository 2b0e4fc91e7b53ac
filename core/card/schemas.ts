import Joi from 'joi';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import {emailSchema, nameSchema} from '../account/schemas';
import {createPhoneSchema, createTextSchema, webUrlSchema} from '../contacts/schemas';
import type {CardFields} from './types';

// Schema messages are translation keys.

/** `firestore.rules` has the same limits. They keep the public page under 30 KB. */
const CARD_LIMITS = {textLength: 100, bioLength: 300, linkLength: 200};
export const MAX_ENTRY_COUNTS = {emails: 3, phones: 3, links: 6};

type ListName = keyof typeof MAX_ENTRY_COUNTS;
type ListItem = {value: string};

export type CardFormValues = Omit<CardFields, ListName> & Record<ListName, ListItem[]>;

const linkSchema = Joi.alternatives().conditional(
  Joi.string().pattern(/^\s*(mailto|tel):\S+\s*$/i),
  {
    then: createTextSchema(CARD_LIMITS.linkLength),
    otherwise: webUrlSchema.allow('').max(CARD_LIMITS.linkLength).message('validation.tooLong'),
  },
);

export function createCardSchema(phoneRegion: string): Joi.ObjectSchema<CardFormValues> {
  return Joi.object({
    name: nameSchema,
    title: createTextSchema(CARD_LIMITS.textLength),
    company: createTextSchema(CARD_LIMITS.textLength),
    bio: createTextSchema(CARD_LIMITS.bioLength),
    emails: Joi.array().items({value: emailSchema.allow('')}),
    phones: Joi.array().items({value: createPhoneSchema(phoneRegion).allow('')}),
    links: Joi.array().items({value: linkSchema}),
  });
}

function convertToItems(values: string[]): ListItem[] {
  return (values.length > 0 ? values : ['']).map(value => ({value}));
}

function convertToValues(items: ListItem[]): string[] {
  return uniq(compact(items.map(({value}) => value)));
}

export function convertToFormValues({emails, phones, links, ...texts}: CardFields): CardFormValues {
  return {
    ...texts,
    emails: convertToItems(emails),
    phones: convertToItems(phones),
    links: convertToItems(links),
  };
}

export function convertToCardFields({emails, phones, links, ...texts}: CardFormValues): CardFields {
  return {
    ...texts,
    emails: convertToValues(emails),
    phones: convertToValues(phones),
    links: convertToValues(links),
  };
}
