import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import type {Match, Participant} from '../../../../core/eventMode/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Column, Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useContact} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {addParticipantAsContact} from '../../../redux/thunks/encounterThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {ReasonLine} from './ReasonLine';

interface PersonCardProps {
  match?: Match;
  participant?: Participant;
}

export const PersonCard = memo(({match, participant}: PersonCardProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const contact = useContact(participant?.contactId ?? match?.contactId);
  const {id = '', name = ''} = participant ?? match ?? {};
  const role = joinLabels(
    participant?.jobTitle || contact?.title,
    participant?.company || contact?.company,
  );

  function addOrOpenContact(): void {
    if (contact) {
      navigation.navigate('ContactDetail', {contactId: contact.id});
    } else if (participant) {
      dispatch(addParticipantAsContact(participant));
    }
  }

  function openDetails(): void {
    if (participant) {
      navigation.navigate('EventItemEdit', {
        eventId: participant.eventId,
        list: 'participants',
        itemId: id,
      });
    } else {
      addOrOpenContact();
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap={SPACING.small}>
        <Touchable style={styles.person} onPress={openDetails}>
          <ContactAvatar contact={contact ?? {id, name, photoUrl: null}} />
          <Column gap={0} isFlexible>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            {role !== '' && (
              <AppText variant="caption" color="secondary" numberOfLines={2}>
                {role}
              </AppText>
            )}
          </Column>
        </Touchable>
        {(contact || participant) && (
          <Button
            isSmall
            variant="tinted"
            icon={contact ? undefined : 'add'}
            label={t(contact ? 'eventMode.people.open' : 'eventMode.people.add')}
            aria-label={t(contact ? 'eventMode.people.openNamed' : 'eventMode.people.addNamed', {
              name,
            })}
            onPress={addOrOpenContact}
          />
        )}
      </Row>
      {match && <ReasonLine text={match.reason} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.small, paddingVertical: SPACING.gap},
  person: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
});
