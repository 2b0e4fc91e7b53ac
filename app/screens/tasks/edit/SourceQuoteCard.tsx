import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import type {Interaction} from '../../../../core/interactions/types';
import type {Task} from '../../../../core/tasks/types';
import {formatOffset} from '../../../../core/time/durations';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Quote} from '../../../components/Quote';
import {Touchable} from '../../../components/Touchable';
import {usePlayback} from '../../../hooks/usePlayback';
import {useRecord} from '../../../hooks/useRecord';

function PlayButton({
  interaction,
  startMs,
}: {
  interaction: Interaction;
  startMs: number;
}): ReactElement {
  const {t} = useTranslation();
  const {status, positionMs, playFrom, togglePlaying} = usePlayback(interaction);
  const isPlaying = status === 'playing';
  const offset = formatOffset(isPlaying ? positionMs : startMs);
  return (
    <Button
      isSmall
      variant="tinted"
      icon={isPlaying ? 'pause' : 'play'}
      label={offset}
      aria-label={isPlaying ? t('tasks.form.pause') : t('tasks.form.play', {offset})}
      isLoading={status === 'loading'}
      onPress={isPlaying ? togglePlaying : () => playFrom(startMs)}
    />
  );
}

export function SourceQuoteCard({task}: {task: Task}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const interaction = useRecord('interactions', task.sourceInteractionId);
  if (task.sourceQuote === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {interaction ? (
        <>
          <Touchable
            accessibilityHint={t('tasks.form.openSource')}
            hitSlop={SPACING.gap}
            onPress={() =>
              navigation.navigate('InteractionDetail', {interactionId: interaction.id})
            }
            style={styles.quote}>
            <Quote text={task.sourceQuote} />
          </Touchable>
          {interaction.kind !== 'note' && (
            <PlayButton interaction={interaction} startMs={task.sourceStartMs ?? 0} />
          )}
        </>
      ) : (
        <Quote text={task.sourceQuote} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.gap},
  quote: {flex: 1},
});
