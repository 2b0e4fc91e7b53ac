import countBy from 'lodash/countBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PersonMet} from '../../../../core/eventMode/encounters';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useEventLabels} from '../../calendar/useEventLabels';
import {CountsCard} from '../../import/CountsCard';
import type {EventProps} from '../withEvent';
import {OUTCOME_TONES} from './outcomeTones';
import {StepActions} from './StepActions';

interface FollowUpSummaryProps extends EventProps {
  people: PersonMet[];
  onBack: () => void;
}

export function FollowUpSummary({event, people, onBack}: FollowUpSummaryProps): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen(false);
  const {title} = useEventLabels(event);
  const outcomeCounts = countBy(people, 'outcome');
  return (
    <Screen>
      <StackHeader title={t('eventMode.followUp.title')} onBack={onBack} />
      <EmptyState
        icon="checkmark"
        illustrationSize={136}
        title={t('eventMode.followUp.summaryTitle')}
        message={t('eventMode.followUp.summaryMessage', {count: people.length, event: title})}>
        <CountsCard
          counts={(['ping', 'task', 'skipped'] as const).map(outcome => ({
            label: t(`eventMode.followUp.totals.${outcome}`),
            count: outcomeCounts[outcome] ?? 0,
            tone: OUTCOME_TONES[outcome],
          }))}
        />
      </EmptyState>
      <StepActions>
        <Column isFlexible>
          <Button label={t('common.done')} onPress={() => closeScreen()} />
        </Column>
      </StepActions>
    </Screen>
  );
}
