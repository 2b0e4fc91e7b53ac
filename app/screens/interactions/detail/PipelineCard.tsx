import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../../../core/design/tokens';
import {
  type Interaction,
  type InteractionKind,
  PIPELINE_STEPS,
  type PipelineStep,
} from '../../../../core/interactions/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsOnline} from '../../../redux/slices/environmentSlice';
import {selectUpload} from '../../../redux/slices/uploadsSlice';
import {retryInteraction} from '../../../redux/thunks/interactionThunks';

const NOTE_STEPS: readonly PipelineStep[] = ['uploading', 'summarizing'];

interface StepProgressProps {
  kind: InteractionKind;
  currentStep: PipelineStep;
  fraction: number;
  tone: Tone;
  title: string;
  message: string;
}

function StepProgress({
  kind,
  currentStep,
  fraction,
  tone,
  title,
  message,
}: StepProgressProps): ReactElement {
  const {t} = useTranslation();
  const steps = kind === 'note' ? NOTE_STEPS : PIPELINE_STEPS;
  const currentIndex = steps.indexOf(currentStep);
  return (
    <>
      <Row gap={6}>
        {steps.map((step, index) => (
          <Column key={step} gap={4} style={styles.step}>
            <ProgressBar
              label={t(`pipeline.steps.${step}`)}
              fraction={index === currentIndex ? fraction : Number(index < currentIndex)}
              tone={index === currentIndex ? tone : 'success'}
            />
            <AppText
              aria-hidden
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(`pipeline.steps.${step}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <Column gap={2} aria-live="polite">
        <AppText variant="strong">{title}</AppText>
        <AppText color="secondary">{message}</AppText>
      </Column>
    </>
  );
}

function FailureContent({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  const error = interaction.error ?? 'internal';
  const isEmptyNote = interaction.kind === 'note' && error === 'no_speech';
  const texts =
    interaction.kind === 'note'
      ? t(`addNotes.errors.${isEmptyNote ? 'noText' : 'internal'}`, {returnObjects: true})
      : t(`pipeline.errors.${error}`, {returnObjects: true});

  async function retryProcessing(): Promise<void> {
    setIsRetrying(true);
    await dispatch(retryInteraction(interaction.id));
    setIsRetrying(false);
  }

  return (
    <>
      <StepProgress
        kind={interaction.kind}
        currentStep={interaction.failedStep ?? 'transcribing'}
        fraction={1}
        tone="error"
        {...texts}
      />
      {!isEmptyNote && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={retryProcessing}
        />
      )}
    </>
  );
}

function UploadContent({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const upload = useAppSelector(state => selectUpload(state, interaction.id));
  const localState = isOnline ? 'uploading' : 'offline';
  const fraction = upload?.fraction ?? 0;
  return (
    <StepProgress
      kind={interaction.kind}
      currentStep="uploading"
      fraction={Math.max(0.08, fraction)}
      tone={isOnline ? 'primary' : 'warning'}
      {...t(
        `${interaction.kind === 'note' ? 'addNotes' : 'pipeline'}.progress.${upload ? localState : 'otherDevice'}`,
        {
          returnObjects: true,
          fraction,
        },
      )}
    />
  );
}

/** Shows how far an interaction that is not ready has come, or why it failed. */
export function PipelineCard({interaction}: {interaction: Interaction}): ReactElement {
  const {t} = useTranslation();
  const {status} = interaction;
  return (
    <Card>
      {status === 'failed' && <FailureContent interaction={interaction} />}
      {status === 'uploading' && <UploadContent interaction={interaction} />}
      {(status === 'queued' || status === 'transcribing' || status === 'summarizing') && (
        <StepProgress
          kind={interaction.kind}
          currentStep={status}
          fraction={1}
          tone="primary"
          {...t(`pipeline.progress.${status}`, {returnObjects: true})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({step: {flexGrow: 1, flexShrink: 1}});
