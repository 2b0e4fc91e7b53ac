import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {getSummaryPoints} from '../../../../core/interactions/transcript';
import type {Interaction} from '../../../../core/interactions/types';
import {formatOffset} from '../../../../core/time/durations';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {TextLink} from '../../../components/TextLink';
import {Touchable} from '../../../components/Touchable';

export function SummaryCard({
  interaction,
  onOpenAt,
}: {
  interaction: Interaction;
  onOpenAt: (startMs: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const points = getSummaryPoints(interaction);
  return (
    <Card>
      {points.length === 0 && <AppText color="secondary">{t('interactions.noSummary')}</AppText>}
      {points.map(({text, startMs}, index) => (
        <Touchable key={index} hitSlop={6} onPress={() => onOpenAt(startMs)} style={styles.point}>
          <AppText style={styles.pointText}>{text}</AppText>
          {interaction.kind !== 'note' && (
            <AppText variant="badge" color="primary" isTabular>
              {formatOffset(startMs)}
            </AppText>
          )}
        </Touchable>
      ))}
      {interaction.keyPhrases.length > 0 && (
        <Row gap={0} isWrapping>
          {interaction.keyPhrases.map(phrase => (
            <Touchable
              key={phrase}
              aria-label={t('analysis.searchPhrase', {phrase})}
              hitSlop={SPACING.tiny}
              style={styles.phrase}
              onPress={() => navigation.navigate('Search', {query: phrase})}>
              <Badge label={phrase} />
            </Touchable>
          ))}
        </Row>
      )}
      {interaction.summaryPoints.length > 0 && (
        <TextLink
          label={t('interactions.editSummary')}
          color="secondary"
          style={styles.editLink}
          onPress={() => navigation.navigate('SummaryEdit', {interactionId: interaction.id})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.gap},
  pointText: {flex: 1},
  phrase: {maxWidth: '100%', paddingVertical: 6, paddingRight: SPACING.small},
  editLink: {alignSelf: 'flex-end'},
});
