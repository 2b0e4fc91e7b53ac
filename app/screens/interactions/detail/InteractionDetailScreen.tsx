import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interaction} from '../../../../core/interactions/types';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {Screen, ScreenSection, ScrollContent} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {usePlayback} from '../../../hooks/usePlayback';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {TranscriptView} from '../transcript/TranscriptView';
import {useTranscript} from '../transcript/useTranscript';
import {useInteractionTitle} from '../useInteractionTitle';
import {InteractionHeading} from './InteractionHeading';
import {InteractionMenu} from './InteractionMenu';
import {PipelineCard} from './PipelineCard';
import {PlayerBar} from './PlayerBar';
import {SummaryView} from './SummaryView';

const TABS = ['summary', 'transcript'] as const;

function InteractionDetail({
  interaction,
  initialStartMs,
}: {
  interaction: Interaction;
  initialStartMs?: number;
}): ReactElement {
  const {t} = useTranslation();
  const title = useInteractionTitle(interaction);
  const transcript = useTranscript(interaction);
  const playback = usePlayback(interaction);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [isFinding, setIsFinding] = useState(false);
  const hasAudio = interaction.kind !== 'note';

  function showInTranscript(startMs: number): void {
    playback.seekTo(startMs);
    setTab('transcript');
  }
  const openAt = hasAudio ? playback.playFrom : showInTranscript;

  const openInitialPosition = useEffectEvent((startMs: number) => {
    setTab('transcript');
    openAt(startMs);
  });
  useEffect(() => {
    if (initialStartMs !== undefined) {
      openInitialPosition(Number(initialStartMs));
    }
  }, [initialStartMs]);

  const tabControl = interaction.transcriptVersion > 0 && (
    <SegmentedControl
      options={TABS.map(value => ({value, label: t(`interactions.tabs.${value}`)}))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <Screen>
      {tab === 'summary' ? (
        <>
          <StackHeader>
            <InteractionMenu interaction={interaction} segments={transcript.value} />
          </StackHeader>
          <ScrollContent>
            <InteractionHeading interaction={interaction} />
            {interaction.status !== 'ready' && <PipelineCard interaction={interaction} />}
            {tabControl}
            <SummaryView interaction={interaction} onOpenAt={openAt} />
          </ScrollContent>
        </>
      ) : (
        <>
          <StackHeader title={title}>
            <IconButton
              icon="search"
              label={t('transcript.find')}
              isFilled={isFinding}
              onPress={() => setIsFinding(!isFinding)}
            />
          </StackHeader>
          <ScreenSection>{tabControl}</ScreenSection>
          <TranscriptView
            interaction={interaction}
            transcript={transcript}
            positionMs={playback.positionMs}
            isFinding={isFinding}
            onOpenAt={openAt}
          />
        </>
      )}
      {hasAudio && <PlayerBar interaction={interaction} playback={playback} />}
    </Screen>
  );
}

export function InteractionDetailScreen({route}: ScreenProps<'InteractionDetail'>): ReactElement {
  const interaction = useRecord('interactions', route.params.interactionId);
  return interaction ? (
    <InteractionDetail
      key={interaction.id}
      interaction={interaction}
      initialStartMs={route.params.startMs}
    />
  ) : (
    <MissingRecordScreen collection="interactions" />
  );
}
