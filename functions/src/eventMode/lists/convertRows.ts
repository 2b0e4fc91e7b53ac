import {MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH} from '../../../../core/eventMode/limits';
import type {RowError} from '../../../../core/eventMode/listImport';
import type {ExhibitorFields, ParticipantFields} from '../../../../core/eventMode/types';
import {parseEmails} from '../../../../core/import/parseValues';
import type {CellReader} from './types';

/** Ends a text of more than `maxLength` UTF-16 code units with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`
    : text;
}

export function convertExhibitorRow(readCell: CellReader): ExhibitorFields {
  return {
    name: readCell('name'),
    description: shortenText(readCell('description'), MAX_DESCRIPTION_LENGTH),
    booth: shortenText(readCell('booth'), MAX_LABEL_LENGTH),
  };
}

export function convertParticipantRow(readCell: CellReader): ParticipantFields | RowError {
  // A list that is copied from an e-mail has lines such as `Maya Chen <maya@example.com>`.
  const [name, bracketedEmail = ''] = readCell('name').split(/ ?<(?=[^\s<]{1,64}@)/);
  const emailText = readCell('email') || bracketedEmail;
  const email = emailText && parseEmails(emailText)?.[0].toLowerCase();
  return email === undefined
    ? 'invalidEmail'
    : {
        name: `${name} ${readCell('familyName')}`.trim(),
        email,
        jobTitle: shortenText(readCell('jobTitle'), MAX_LABEL_LENGTH),
        company: shortenText(readCell('company'), MAX_LABEL_LENGTH),
        school: shortenText(readCell('school'), MAX_LABEL_LENGTH),
        interests: shortenText(readCell('interests'), MAX_DESCRIPTION_LENGTH),
      };
}
