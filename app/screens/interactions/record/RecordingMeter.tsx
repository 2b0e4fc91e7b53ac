import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../../../core/design/tokens';
import {formatOffset} from '../../../../core/time/durations';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Column, Row} from '../../../components/Layout';
import {useTheme} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectRecordingElapsedMs,
  selectRecordingLevels,
  selectRecordingStatus,
} from '../../../redux/slices/recordingSlice';

/** The status, the timer and the level meter: the part of the screen that changes constantly. */
export function RecordingMeter(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const status = useAppSelector(selectRecordingStatus);
  const elapsedMs = useAppSelector(selectRecordingElapsedMs);
  const levels = useAppSelector(selectRecordingLevels);
  const isRecording = status === 'recording';
  return (
    <Column gap={SPACING.small} style={styles.meter}>
      <Badge
        icon="ellipse"
        tone={isRecording ? 'error' : 'warning'}
        label={t(`recording.statuses.${status}`)}
      />
      <AppText role="timer" isTabular maxFontSizeMultiplier={1.1} style={styles.timer}>
        {formatOffset(elapsedMs)}
      </AppText>
      <Row aria-hidden gap={0} style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: `${100 * level ** 1.5}%`,
                backgroundColor: isRecording ? colors.primary : colors.divider,
              },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  timer: {fontSize: 64, lineHeight: 76, fontWeight: '300'},
  bars: {alignSelf: 'stretch', height: 150, justifyContent: 'space-between'},
  bar: {width: 4, minHeight: 4, borderRadius: RADII.pill},
});
