import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findSegmentIndex} from '../../../../core/interactions/transcript';
import type {Interaction, TranscriptSegment} from '../../../../core/interactions/types';
import {ErrorState} from '../../../components/EmptyState';
import {ScrollContent} from '../../../components/Screen';
import {ListSkeleton} from '../../../components/Skeleton';
import type {AsyncValue} from '../../../hooks/useAsyncValue';
import {FindBar, type FindResult} from './FindBar';
import {TranscriptList} from './TranscriptList';

interface TranscriptViewProps {
  interaction: Interaction;
  transcript: AsyncValue<TranscriptSegment[]>;
  positionMs: number;
  isFinding: boolean;
  onOpenAt: (startMs: number) => void;
}

export function TranscriptView({
  interaction,
  transcript,
  positionMs,
  isFinding,
  onOpenAt,
}: TranscriptViewProps): ReactElement {
  const {t} = useTranslation();
  const [lastFindResult, setLastFindResult] = useState<FindResult | null>(null);
  const findResult = isFinding ? lastFindResult : null;
  const {value: segments, error, reload} = transcript;

  if (error) {
    return (
      <ErrorState
        title={t('transcript.errorTitle')}
        message={t('transcript.errorMessage')}
        onRetry={reload}
      />
    );
  }
  if (!segments) {
    return (
      <ScrollContent>
        <ListSkeleton />
      </ScrollContent>
    );
  }
  return (
    <>
      {isFinding && <FindBar segments={segments} onResult={setLastFindResult} />}
      <TranscriptList
        interaction={interaction}
        segments={segments}
        activeIndex={findResult?.segmentIndex ?? findSegmentIndex(segments, positionMs)}
        query={findResult?.query ?? ''}
        onOpenAt={onOpenAt}
      />
    </>
  );
}
