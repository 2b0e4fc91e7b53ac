import {useTranslation} from 'react-i18next';
import type {Interaction} from '../../../core/interactions/types';
import {useContact} from '../../hooks/useRecord';

export function useInteractionTitle({
  title,
  generatedTitle,
  kind,
  contactIds,
}: Interaction): string {
  const {t} = useTranslation();
  const contact = useContact(contactIds[0]);
  const kindName = t(`interactions.kinds.${kind}`);
  return (
    title ??
    generatedTitle ??
    (contact ? t('interactions.titleWithContact', {kind: kindName, name: contact.name}) : kindName)
  );
}
