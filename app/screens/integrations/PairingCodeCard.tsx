import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII, SPACING} from '../../../core/design/tokens';
import {formatOffset} from '../../../core/time/durations';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {GradientView} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBar} from '../../components/Skeleton';
import {showToast} from '../../components/Toast';
import {useDevice} from '../../context/RuntimeContext';
import {getApiErrorText} from '../../utils/apiErrorText';
import type {PairingCodeState} from './usePairingCode';

function ActiveCodeCard({code, remainingMs}: {code: string; remainingMs: number}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();

  function copyCode(): void {
    device.copyText(code);
    device.playHaptic('selection');
    showToast({text: t('integrations.pairing.copied')});
  }

  return (
    <GradientView gradient="highlight" style={styles.card}>
      <AppText variant="label" color="onFill">
        {t('integrations.pairing.codeLabel')}
      </AppText>
      <AppText
        selectable
        variant="title"
        color="onFill"
        isCentered
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.code}>
        {code}
      </AppText>
      <Row gap={6}>
        <Icon name="time-outline" size={16} color="onFill" />
        <AppText role="timer" variant="caption" color="onFill" isTabular>
          {t('integrations.pairing.expiresIn', {time: formatOffset(remainingMs)})}
        </AppText>
      </Row>
      <Button isSmall variant="inverse" icon="copy" label={t('common.copy')} onPress={copyCode} />
    </GradientView>
  );
}

export function PairingCodeCard({
  value,
  error,
  remainingMs,
  reload,
}: PairingCodeState): ReactElement {
  const {t} = useTranslation();
  if (value && remainingMs > 0) {
    return <ActiveCodeCard code={value.code} remainingMs={remainingMs} />;
  }
  if (value || error) {
    return (
      <Card style={styles.card}>
        <IconTile icon={error ? 'cloud-offline' : 'time'} tone={error ? 'error' : 'warning'} />
        <AppText role="alert" variant="strong" isCentered>
          {error ? getApiErrorText(error, t) : t('integrations.pairing.expired')}
        </AppText>
        <Button
          isSmall
          icon="refresh"
          label={t(error ? 'common.tryAgain' : 'integrations.pairing.newCode')}
          onPress={reload}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Skeleton>
        <Column gap={SPACING.card} style={styles.bars}>
          <SkeletonBar width={110} />
          <SkeletonBar width={220} height={30} />
          <SkeletonBar width={100} />
          <SkeletonBar width={90} height={36} />
        </Column>
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 190,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADII.card,
  },
  code: {letterSpacing: 2},
  bars: {alignItems: 'center'},
});
