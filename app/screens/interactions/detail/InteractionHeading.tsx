import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../../../core/design/tokens';
import {AUTO_LANGUAGE} from '../../../../core/interactions/languages';
import type {Interaction} from '../../../../core/interactions/types';
import {AppText} from '../../../components/AppText';
import {getLanguageName} from '../../../components/LanguageList';
import {Column, Row} from '../../../components/Layout';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinLabels} from '../../../utils/joinLabels';
import {StatusBadge} from '../StatusBadge';
import {useInteractionTitle} from '../useInteractionTitle';
import {LinkedContacts} from './LinkedContacts';

export const InteractionHeading = memo(
  ({interaction}: {interaction: Interaction}): ReactElement => {
    const {t} = useTranslation();
    const {formatDayAndTime, formatDuration} = useFormatters();
    const {status, occurredAt, durationSec, language} = interaction;
    return (
      <>
        <Column gap={SPACING.tiny}>
          <AppText role="heading" variant="title" numberOfLines={3}>
            {useInteractionTitle(interaction)}
          </AppText>
          <Row gap={SPACING.small}>
            <StatusBadge status={status} />
            <AppText variant="caption" color="secondary">
              {joinLabels(
                formatDayAndTime(occurredAt),
                durationSec > 0 && formatDuration(durationSec),
                language !== AUTO_LANGUAGE && getLanguageName(language, t),
              )}
            </AppText>
          </Row>
        </Column>
        <LinkedContacts interaction={interaction} />
      </>
    );
  },
);
