import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import type {Exhibitor} from '../../../../core/eventMode/types';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Touchable} from '../../../components/Touchable';
import {useDevice} from '../../../context/RuntimeContext';
import {useContact} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {ReasonLine} from './ReasonLine';

export const ExhibitorCard = memo(({exhibitor}: {exhibitor: Exhibitor}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const {id, eventId, name, description, booth, starred, score, contactCount} = exhibitor;
  const contact = useContact(exhibitor.contactId);
  const details = joinLabels(booth, description);
  const reason = joinLabels(
    exhibitor.reason,
    contact && t('eventMode.exhibitor.employees', {name: contact.name, count: contactCount - 1}),
  );

  function toggleStar(): void {
    device.playHaptic('selection');
    dispatch(saveWrites([buildUpdateWrite('exhibitors', id, {starred: !starred})]));
  }

  return (
    <View>
      <Touchable
        onPress={() =>
          navigation.navigate('EventItemEdit', {eventId, list: 'exhibitors', itemId: id})
        }>
        <Card style={styles.card}>
          <Column gap={0}>
            <Row gap={SPACING.small} style={styles.heading}>
              <Column isFlexible>
                <AppText variant="strong" numberOfLines={2} style={styles.name}>
                  {name}
                </AppText>
              </Column>
              {score !== null && (
                <AppText variant="heading" color={score > 0 ? 'primary' : 'secondary'} isTabular>
                  {t('eventMode.exhibitor.score', {percentage: Math.round(100 * score)})}
                </AppText>
              )}
            </Row>
            {details !== '' && (
              <AppText variant="caption" color="secondary" numberOfLines={2}>
                {details}
              </AppText>
            )}
          </Column>
          {score ? (
            <ProgressBar label={t('eventMode.exhibitor.relevance')} fraction={score} />
          ) : null}
          {reason !== '' && <ReasonLine text={reason} />}
          {score === 0 && (
            <AppText variant="caption" color="secondary">
              {t('eventMode.exhibitor.noReason')}
            </AppText>
          )}
        </Card>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t('eventMode.exhibitor.star', {name})}
        aria-checked={starred}
        onPress={toggleStar}
        style={styles.star}>
        <Icon name={starred ? 'star' : 'star-outline'} color={starred ? 'warning' : 'secondary'} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.small, paddingTop: 14},
  heading: {alignItems: 'flex-start', paddingRight: 32},
  name: {paddingVertical: 2},
  star: {
    position: 'absolute',
    top: SPACING.tiny,
    right: SPACING.tiny,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
