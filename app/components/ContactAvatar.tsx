import type {ReactElement} from 'react';
import type {Contact} from '../../core/contacts/types';
import {Avatar} from './Avatar';

export type AvatarSubject = Pick<Contact, 'id' | 'name' | 'photoUrl'>;

export function ContactAvatar({
  contact,
  size,
}: {
  contact: AvatarSubject;
  size?: number;
}): ReactElement {
  return <Avatar id={contact.id} name={contact.name} size={size} />;
}
