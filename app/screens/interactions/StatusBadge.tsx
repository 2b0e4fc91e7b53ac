import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../core/design/tokens';
import type {InteractionStatus} from '../../../core/interactions/types';
import {Badge} from '../../components/Badge';

const TONES: Partial<Record<InteractionStatus, Tone>> = {ready: 'success', failed: 'error'};

export function StatusBadge({status}: {status: InteractionStatus}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`interactions.statuses.${status}`)} tone={TONES[status]} />;
}
