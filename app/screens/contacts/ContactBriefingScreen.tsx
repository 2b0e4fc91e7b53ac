import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../core/contacts/names';
import type {Contact} from '../../../core/contacts/types';
import {AppText} from '../../components/AppText';
import {BriefingLines} from '../../components/BriefingLines';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {ContactAvatar} from '../../components/ContactAvatar';
import {HighlightCard} from '../../components/Gradient';
import {StackHeader} from '../../components/Header';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {useBriefing} from '../../hooks/useBriefing';
import {useContactLabels} from '../../hooks/useContactLabels';
import {useContact} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';

function ContactBriefing({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRole, formatLastTouch} = useContactLabels();
  const briefing = useBriefing(contact);
  const name = getFirstName(contact);
  const captions = [formatRole(contact), formatLastTouch(contact.lastTouchAt)].filter(Boolean);
  return (
    <Screen>
      <StackHeader title={t('contacts.briefing.title')} />
      <ScrollContent>
        <HighlightCard>
          <Row>
            <ContactAvatar contact={contact} size={56} />
            <Column gap={0} isFlexible>
              <AppText variant="heading" color="onFill" numberOfLines={2}>
                {contact.name}
              </AppText>
              <AppText variant="caption" color="onFill" numberOfLines={3}>
                {captions.join('\n')}
              </AppText>
            </Column>
          </Row>
        </HighlightCard>
        {!briefing.hasHistory && (
          <RowGroup>
            <ListRow
              icon="sparkles"
              tone="accent"
              title={t('contacts.briefing.noContext')}
              subtitle={t('contacts.briefing.noContextHint', {name})}
              subtitleLineCount={5}
            />
          </RowGroup>
        )}
        {briefing.lines.length > 0 && (
          <Card>
            <BriefingLines briefing={briefing} contactName={name} />
          </Card>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          icon="mic"
          label={t('contacts.briefing.record')}
          onPress={() => navigation.navigate('Record', {contactIds: [contact.id]})}
        />
      </BottomBar>
    </Screen>
  );
}

export function ContactBriefingScreen({route}: ScreenProps<'ContactBriefing'>): ReactElement {
  const contact = useContact(route.params.contactId);
  return contact ? (
    <ContactBriefing contact={contact} />
  ) : (
    <MissingRecordScreen collection="contacts" />
  );
}
