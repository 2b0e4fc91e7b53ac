import {randomBytes} from 'node:crypto';
import Joi from 'joi';

export const tokenSchema = Joi.string().hex().length(64).label('token');

export function generateToken(): string {
  return randomBytes(32).toString('hex');
}
