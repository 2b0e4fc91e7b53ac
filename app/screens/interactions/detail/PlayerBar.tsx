import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Interaction} from '../../../../core/interactions/types';
import {formatOffset, SECOND_MS} from '../../../../core/time/durations';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Layout';
import {BottomBar} from '../../../components/Screen';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import type {Playback} from '../../../hooks/usePlayback';
import {WaveformSlider} from './WaveformSlider';

export function PlayerBar({
  interaction,
  playback,
}: {
  interaction: Interaction;
  playback: Playback;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {status, positionMs, rate} = playback;
  const durationMs = interaction.durationSec * SECOND_MS;
  const isPaused = status === 'paused';
  return (
    <BottomBar>
      <Row>
        <IconButton
          isFilled
          size={44}
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'player.play' : 'player.pause')}
          onPress={playback.togglePlaying}
        />
        <WaveformSlider
          peaks={interaction.waveformPeaks}
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={playback.seekTo}
        />
        {status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <AppText role="timer" variant="caption" color="secondary" isTabular>
            {formatOffset(isPaused && positionMs === 0 ? durationMs : positionMs)}
          </AppText>
        )}
        <Touchable
          aria-label={t('player.rateLabel', {rate})}
          hitSlop={10}
          onPress={playback.cycleRate}>
          <Badge label={t('player.rate', {rate})} />
        </Touchable>
      </Row>
    </BottomBar>
  );
}
