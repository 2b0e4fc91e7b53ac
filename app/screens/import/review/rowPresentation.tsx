import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {getDisplayName} from '../../../../core/contacts/names';
import type {PreviewRow, RowAction} from '../../../../core/import/planImport';
import type {ImportedContact} from '../../../../core/import/types';
import {Avatar} from '../../../components/Avatar';

export interface PreviewRowProps {
  row: PreviewRow;
  action: RowAction;
  onActionChange: (rows: PreviewRow[], action: RowAction) => void;
  onOpen: (row: PreviewRow) => void;
}

export function getRowTitle(contact: ImportedContact, t: TFunction): string {
  return getDisplayName(contact) || t('import.review.row', {number: contact.rowNumber});
}

interface RowAvatarProps {
  contact: ImportedContact;
  /** An existing contact's id, which gives the avatar that contact's colour. */
  contactId?: string;
}

export function RowAvatar({contact, contactId}: RowAvatarProps): ReactElement {
  const name = getDisplayName(contact);
  return (
    <Avatar
      id={contactId ?? name}
      name={name}
      imageUri={contact.photoDataUri ?? contact.pendingPhotoUri}
    />
  );
}
