import Joi from 'joi';
import {MAX_NAME_LENGTH} from './userWrites';

// Schema messages are translation keys.

export const emailSchema = Joi.string()
  .trim()
  .max(254)
  // Joi's own email rule rejects internationalized domains in the build that the phone runs.
  .pattern(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/)
  .messages({'*': 'validation.email'});

const passwordSchema = Joi.string().required().messages({'*': 'validation.password'});

const newPasswordSchema = Joi.string()
  .min(8)
  .max(4096)
  .required()
  .messages({'*': 'validation.newPassword'});

export const nameSchema = Joi.string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .required()
  .messages({'string.max': 'validation.tooLong', '*': 'validation.name'});

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials {
  name: string;
}

export const signInSchema = Joi.object<Credentials>({
  email: emailSchema.required(),
  password: passwordSchema,
});

export const signUpSchema = Joi.object<Registration>({
  name: nameSchema,
  email: emailSchema.required(),
  password: newPasswordSchema,
});

export const passwordResetSchema = Joi.object<{email: string}>({email: emailSchema.required()});

export const profileSchema = Joi.object<{name: string}>({name: nameSchema});

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
  repeatedPassword: string;
}

export const passwordChangeSchema = Joi.object<PasswordChange>({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema
    .empty('')
    .invalid(Joi.ref('currentPassword'))
    .messages({'any.invalid': 'settings.password.unchanged'}),
  repeatedPassword: Joi.valid(Joi.ref('newPassword')).messages({'*': 'settings.password.mismatch'}),
});

export interface DeletionConfirmation {
  confirmation: string;
  password: string;
}

export function createDeletionSchema(
  confirmationWord: string,
  isPasswordRequired: boolean,
): Joi.ObjectSchema<DeletionConfirmation> {
  return Joi.object({
    confirmation: Joi.string()
      .trim()
      .valid(confirmationWord)
      .insensitive()
      .messages({'*': 'settings.deletion.wrongWord'}),
    password: isPasswordRequired ? passwordSchema : Joi.any(),
  });
}
