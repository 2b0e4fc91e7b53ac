import Joi from 'joi';
import {isValidPhoto} from '../../../../core/contacts/photos';
import type {ProfileDimensions, ProfileEntry} from '../../../../core/contacts/types';
import {parseProfileUrl} from '../../../../core/integrations/profiles';
import type {ProfileCapture} from '../../../../core/integrations/types';
import {limitTextLength} from '../limitTextLength';

const MAX_TEXT_LENGTH = 200;
const MAX_HEADLINE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 3000;

/** Long text is shortened, not refused, because the owner cannot change someone else's page. */
function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string) => limitTextLength(text, maxLength));
}

const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const optionalTextSchema = textSchema.empty(['', null]).default(null);
const entrySchema = Joi.object<ProfileEntry>({
  title: textSchema.required(),
  organization: optionalTextSchema,
  period: optionalTextSchema,
});
const textsSchema = Joi.array().items(textSchema);
const entriesSchema = Joi.array().items(entrySchema);

export const captureSchema = Joi.object<ProfileCapture>({
  profileUrl: Joi.string()
    .custom((url: string, helpers) => parseProfileUrl(url) ?? helpers.error('any.invalid'))
    .required(),
  name: textSchema.required(),
  photoDataUri: Joi.string()
    .custom((dataUri: string, helpers) =>
      isValidPhoto(dataUri) ? dataUri : helpers.error('any.invalid'),
    )
    .empty(null)
    .default(null),
  dimensions: Joi.object<ProfileDimensions, true>({
    headline: createTextSchema(MAX_HEADLINE_LENGTH),
    location: textSchema,
    currentRole: entrySchema,
    pastRoles: entriesSchema,
    education: entriesSchema,
    skills: textsSchema,
    languages: textsSchema,
    certifications: entriesSchema,
    volunteering: entriesSchema,
    publications: entriesSchema,
    honors: entriesSchema,
    interests: textsSchema,
    summary: createTextSchema(MAX_SUMMARY_LENGTH),
  }).required(),
});
