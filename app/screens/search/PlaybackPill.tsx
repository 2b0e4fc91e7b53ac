import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII, SPACING} from '../../../core/design/tokens';
import {formatOffset} from '../../../core/time/durations';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {useTheme} from '../../context/ThemeContext';

/** Shows where playback starts when the row around it is pressed. */
export function PlaybackPill({startMs}: {startMs: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const offset = formatOffset(startMs);
  return (
    <Row gap={6} style={[styles.pill, {backgroundColor: colors.tint}]}>
      <Icon name="play" size={14} />
      <AppText
        variant="label"
        color="primary"
        isTabular
        aria-label={t('search.playFrom', {offset})}>
        {offset}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {minHeight: 34, paddingHorizontal: SPACING.gap, borderRadius: RADII.pill},
});
