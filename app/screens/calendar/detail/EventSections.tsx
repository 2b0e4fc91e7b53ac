import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildEventDeletionWrites} from '../../../../core/calendar/eventWrites';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {AppText} from '../../../components/AppText';
import {Card, RowGroup} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {showToast} from '../../../components/Toast';
import {Touchable} from '../../../components/Touchable';
import {useConfirm} from '../../../context/ConfirmContext';
import {useDevice} from '../../../context/RuntimeContext';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectEventInteractions} from '../../../redux/selectors/calendarSelectors';
import {updateEvent} from '../../../redux/thunks/calendarThunks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {InteractionFeedRow} from '../../interactions/InteractionFeedRow';
import {ProfessionalRow} from '../ProfessionalRow';

interface SectionProps {
  event: CalendarEvent;
}

export function InteractionsSection({event}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const interactions = useAppSelector(state => selectEventInteractions(state, event.id));
  return interactions.length === 0 ? null : (
    <>
      <SectionHeader title={t('calendar.detail.conversations')} />
      <RowGroup>
        {interactions.map(({id}) => (
          <InteractionFeedRow key={id} refId={id} />
        ))}
      </RowGroup>
    </>
  );
}

export function NotesSection({event: {id: eventId, notes}}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('common.notes')} />
      <Touchable onPress={() => navigation.navigate('EventNotes', {eventId})}>
        <Card>
          <AppText color={notes ? 'text' : 'secondary'} numberOfLines={12}>
            {notes || t('common.addNote')}
          </AppText>
        </Card>
      </Touchable>
    </>
  );
}

function LocationRow({location}: {location: string}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const url = /https:\/\/[^\s;,<>]+/.exec(location)?.[0];

  function openLink(link: string): void {
    device
      .openUrl(link)
      .catch(() => showToast({text: t('calendar.detail.linkFailed'), tone: 'error'}));
  }

  function copyLocation(): void {
    device.copyText(location);
    showToast({text: t('calendar.detail.locationCopied')});
  }

  return (
    <ListRow
      icon={url ? 'link' : 'location'}
      title={location}
      control={
        url ? (
          <IconButton
            icon="open-outline"
            label={t('calendar.detail.openLink')}
            onPress={() => openLink(url)}
          />
        ) : (
          <IconButton
            icon="copy-outline"
            label={t('calendar.detail.copyLocation')}
            onPress={copyLocation}
          />
        )
      }
    />
  );
}

export function DetailsSection({event}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const options = t('calendar.detail.confirmDelete', {returnObjects: true});
    if (await requestConfirmation({...options, isDestructive: true})) {
      const isAboveEventMode = navigation.getState()?.routes.at(-2)?.name === 'EventMode';
      navigation.dispatch(StackActions.pop(isAboveEventMode ? 2 : 1));
      dispatch(saveWrites(buildEventDeletionWrites(event, Date.now())));
    }
  }

  return (
    <>
      {event.description !== '' && (
        <>
          <SectionHeader title={t('calendar.detail.description')} />
          <Card>
            <AppText selectable>{event.description}</AppText>
          </Card>
        </>
      )}
      <SectionHeader title={t('calendar.detail.details')} />
      <RowGroup>
        {event.location ? <LocationRow location={event.location} /> : null}
        <ProfessionalRow
          isOn={event.professional}
          onChange={professional => dispatch(updateEvent(event, {professional}))}
        />
        {(event.calendarAccountId === null || event.status === 'cancelled') && (
          <ListRow
            icon="trash"
            tone="error"
            title={t('calendar.detail.delete')}
            titleColor="error"
            trailing={null}
            onPress={confirmDeletion}
          />
        )}
      </RowGroup>
    </>
  );
}
