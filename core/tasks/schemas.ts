import Joi from 'joi';
import {MAX_TASK_NOTES_LENGTH, MAX_TASK_TITLE_LENGTH, type Task} from './types';

/** Checks the fields that the owner types. Error messages are translation keys. */
export const taskSchema = Joi.object<Task>({
  title: Joi.string()
    .replace(/\s+/g, ' ')
    .trim()
    .max(MAX_TASK_TITLE_LENGTH)
    .messages({'string.max': 'tasks.form.titleTooLong', '*': 'validation.title'}),
  notes: Joi.string()
    .trim()
    .max(MAX_TASK_NOTES_LENGTH)
    .empty('')
    .allow(null)
    .default(null)
    .messages({'*': 'validation.tooLong'}),
}).unknown();
