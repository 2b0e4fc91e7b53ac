import type {ReactElement} from 'react';
import type {Contact} from '../../core/contacts/types';
import {usePhoto} from '../hooks/usePhoto';
import {Avatar} from './Avatar';

export type AvatarSubject = Pick<Contact, 'id' | 'name' | 'photoUrl'>;

export function ContactAvatar({
  contact,
  size,
}: {
  contact: AvatarSubject;
  size?: number;
}): ReactElement {
  const imageUri = usePhoto(contact.photoUrl);
  return <Avatar id={contact.id} name={contact.name} size={size} imageUri={imageUri} />;
}
