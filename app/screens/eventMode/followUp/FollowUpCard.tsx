import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PersonMet} from '../../../../core/eventMode/encounters';
import {AppText} from '../../../components/AppText';
import {AvatarStack} from '../../../components/AvatarStack';
import {Button} from '../../../components/Button';
import {HighlightCard} from '../../../components/Gradient';
import {Row, Spacer} from '../../../components/Layout';

/** Leads from an event that is over to its post-event flow. */
export function FollowUpCard({
  eventId,
  people,
}: {
  eventId: string;
  people: PersonMet[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pendingCount = people.filter(({outcome}) => outcome === null).length;
  const finishedText = t(
    people.length > 0 ? 'eventMode.followUp.summaryTitle' : 'eventMode.followUp.emptyTitle',
  );
  return (
    <HighlightCard>
      <AppText variant="heading" color="onFill">
        {pendingCount > 0
          ? t('eventMode.followUp.pendingCount', {count: pendingCount})
          : finishedText}
      </AppText>
      <Row isWrapping>
        {people.length > 0 && <AvatarStack contacts={people.map(({contact}) => contact)} />}
        <Spacer />
        <Button
          isSmall
          variant="inverse"
          label={t(pendingCount > 0 ? 'eventMode.followUp.title' : 'eventMode.followUp.listTitle')}
          onPress={() => navigation.navigate('PeopleMet', {eventId})}
        />
      </Row>
    </HighlightCard>
  );
}
