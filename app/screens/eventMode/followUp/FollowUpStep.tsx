import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PingChannel} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {buildOutcomeWrites, type PersonMet} from '../../../../core/eventMode/encounters';
import {MAX_TASK_TITLE_LENGTH} from '../../../../core/tasks/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {StackHeader} from '../../../components/Header';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen, ScreenSection, ScrollContent} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Field, TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch} from '../../../redux/hooks';
import {followUpWithPing, followUpWithTask} from '../../../redux/thunks/encounterThunks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {joinLabels} from '../../../utils/joinLabels';
import type {EventProps} from '../withEvent';
import {StepActions} from './StepActions';

const ACTIONS = ['ping', 'task'] as const;
const FOLLOW_UP_CHANNELS = ['message', 'call', 'other'] as const;
const DUE_DAY_COUNTS = {today: 0, tomorrow: 1, nextWeek: 7};

type DueDay = keyof typeof DUE_DAY_COUNTS;

interface FollowUpStepProps extends EventProps {
  person: PersonMet;
  doneCount: number;
  totalCount: number;
  onBack: () => void;
}

function PersonSummary({person: {contact, notes, metAt}}: {person: PersonMet}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useFormatters();
  return (
    <Touchable onPress={() => navigation.navigate('ContactDetail', {contactId: contact.id})}>
      <Card>
        <Row>
          <ContactAvatar contact={contact} size={56} />
          <Column gap={0} isFlexible>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {contact.name}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {joinLabels(contact.title, contact.company) || formatDayAndTime(metAt)}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
        <AppText color={notes.length > 0 ? 'text' : 'secondary'} numberOfLines={8}>
          {notes.join('\n') || t('eventMode.followUp.noNote')}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function FollowUpStep({
  event,
  person,
  doneCount,
  totalCount,
  onBack,
}: FollowUpStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const defaultTitle = t('eventMode.followUp.taskTitle', {name: person.contact.name}).slice(
    0,
    MAX_TASK_TITLE_LENGTH,
  );
  const [action, setAction] = useState<(typeof ACTIONS)[number]>('ping');
  const [channel, setChannel] = useState<PingChannel>('message');
  const [taskTitle, setTaskTitle] = useState(defaultTitle);
  const [dueDay, setDueDay] = useState<DueDay>('tomorrow');
  const stepText = t('eventMode.followUp.step', {number: doneCount + 1, totalCount});

  function saveFollowUp(): void {
    dispatch(
      action === 'ping'
        ? followUpWithPing(event, person, channel)
        : followUpWithTask(event, person, taskTitle.trim() || defaultTitle, DUE_DAY_COUNTS[dueDay]),
    );
  }

  return (
    <Screen>
      <StackHeader title={stepText} onBack={onBack} />
      <ScreenSection>
        <ProgressBar tone="success" label={stepText} fraction={doneCount / totalCount} />
      </ScreenSection>
      <ScrollContent>
        <PersonSummary person={person} />
        <SectionHeader title={t('eventMode.followUp.question')} />
        <SegmentedControl
          options={ACTIONS.map(value => ({
            value,
            label: t(`eventMode.followUp.actions.${value}.tab`),
          }))}
          value={action}
          onChange={setAction}
        />
        {action === 'ping' ? (
          <Field label={t('eventMode.followUp.channelLabel')}>
            <Row gap={SPACING.small} isWrapping>
              {FOLLOW_UP_CHANNELS.map(value => (
                <Chip
                  key={value}
                  label={t(`contacts.ping.channels.${value}`)}
                  isSelected={value === channel}
                  onPress={() => setChannel(value)}
                />
              ))}
            </Row>
          </Field>
        ) : (
          <>
            <TextField
              label={t('common.title')}
              placeholder={defaultTitle}
              maxLength={MAX_TASK_TITLE_LENGTH}
              value={taskTitle}
              onChangeText={setTaskTitle}
            />
            <Field label={t('eventMode.followUp.dueLabel')}>
              <Row gap={SPACING.small} isWrapping>
                {(Object.keys(DUE_DAY_COUNTS) as DueDay[]).map(value => (
                  <Chip
                    key={value}
                    label={t(`eventMode.followUp.dueDays.${value}`)}
                    isSelected={value === dueDay}
                    onPress={() => setDueDay(value)}
                  />
                ))}
              </Row>
            </Field>
          </>
        )}
      </ScrollContent>
      <StepActions>
        <Button
          variant="tinted"
          label={t('common.skip')}
          onPress={() => dispatch(saveWrites(buildOutcomeWrites(event.id, person, 'skipped')))}
        />
        <Column isFlexible>
          <Button
            icon={action === 'ping' ? 'hand-left' : 'checkbox'}
            label={t(`eventMode.followUp.actions.${action}.submit`)}
            onPress={saveFollowUp}
          />
        </Column>
      </StepActions>
    </Screen>
  );
}
