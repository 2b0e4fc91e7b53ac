import type {ReactElement} from 'react';
import {CARD_ID} from '../../core/card/types';
import {usePhoto} from '../hooks/usePhoto';
import {useRecord, useUser} from '../hooks/useRecord';
import {Avatar} from './Avatar';

/** Shows the photo of the owner's card, or else the owner's initials. */
export function OwnerAvatar({size}: {size?: number}): ReactElement {
  const {id, name} = useUser();
  const imageUri = usePhoto(useRecord('cards', CARD_ID)?.photoUrl);
  return <Avatar id={id} name={name} size={size} imageUri={imageUri} />;
}
