import {useNavigation} from '@react-navigation/native';
import castArray from 'lodash/castArray';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../core/contacts/names';
import type {Contact, Enrichment, ProfileEntry} from '../../../../core/contacts/types';
import {SPACING, type Tone} from '../../../../core/design/tokens';
import {buildCreateWrite, buildDeleteWrite} from '../../../../core/records/writes';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card, RowGroup} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Row, Spacer} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextLink} from '../../../components/TextLink';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecord} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {saveUndoableWrites} from '../../../redux/thunks/writeThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {EmptyPanel} from './EmptyPanel';

/** The dimensions below the overview card. One without an icon is a list of words. */
const SECTIONS = [
  {key: 'currentRole', icon: 'briefcase', tone: 'primary'},
  {key: 'pastRoles', icon: 'business', tone: 'secondary'},
  {key: 'education', icon: 'school', tone: 'accent'},
  {key: 'skills', tone: 'primary'},
  {key: 'languages', tone: 'success'},
  {key: 'interests', tone: 'accent'},
  {key: 'certifications', icon: 'ribbon', tone: 'success'},
  {key: 'volunteering', icon: 'heart', tone: 'error'},
  {key: 'publications', icon: 'book', tone: 'primary'},
  {key: 'honors', icon: 'trophy', tone: 'warning'},
] as const;

interface DimensionSectionProps {
  title: string;
  items: (string | ProfileEntry)[];
  icon?: IconName;
  tone: Tone;
}

function DimensionSection({title, items, icon, tone}: DimensionSectionProps): ReactElement | null {
  const elements = items.map((item, index) =>
    typeof item === 'string' ? (
      <Badge key={index} tone={tone} label={item} />
    ) : (
      <ListRow
        key={index}
        icon={icon}
        tone={tone}
        title={item.title}
        subtitle={joinLabels(item.organization, item.period)}
      />
    ),
  );
  return items.length > 0 ? (
    <>
      <SectionHeader title={title} />
      {icon ? (
        <RowGroup>{elements}</RowGroup>
      ) : (
        <Card>
          <Row isWrapping gap={SPACING.small}>
            {elements}
          </Row>
        </Card>
      )}
    </>
  ) : null;
}

function OverviewCard({enrichment}: {enrichment: Enrichment}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatDate} = useFormatters();
  const {headline, location, summary} = enrichment.dimensions;
  const date = formatDate(enrichment.capturedAt, {day: 'numeric', month: 'short', year: 'numeric'});

  function clearEnrichment(): void {
    dispatch(
      saveUndoableWrites(
        [buildDeleteWrite('enrichments', enrichment.id)],
        [buildCreateWrite('enrichments', enrichment)],
        t('contacts.profile.cleared'),
      ),
    );
  }

  return (
    <Card>
      {Boolean(headline) && <AppText variant="section">{headline}</AppText>}
      {Boolean(location) && (
        <Row gap={6}>
          <Icon name="location" size={16} />
          <AppText color="secondary">{location}</AppText>
        </Row>
      )}
      {Boolean(summary) && <AppText selectable>{summary}</AppText>}
      <Row>
        <AppText variant="caption" color="secondary">
          {t('contacts.profile.capturedOn', {date})}
        </AppText>
        <Spacer />
        <TextLink label={t('contacts.profile.clear')} onPress={clearEnrichment} />
      </Row>
    </Card>
  );
}

export function EnrichmentPanel({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const enrichment = useRecord('enrichments', contact.id);
  if (!enrichment) {
    return (
      <EmptyPanel
        icon="briefcase"
        title={t('contacts.profile.emptyTitle')}
        message={t('contacts.profile.emptyMessage', {name: getFirstName(contact)})}>
        <Button
          variant="tinted"
          label={t('contacts.profile.setUp')}
          onPress={() => navigation.navigate('Integrations')}
        />
      </EmptyPanel>
    );
  }
  return (
    <>
      <OverviewCard enrichment={enrichment} />
      {SECTIONS.map(({key, ...appearance}) => (
        <DimensionSection
          key={key}
          title={t(`contacts.profile.dimensions.${key}`)}
          items={castArray<string | ProfileEntry>(enrichment.dimensions[key] ?? [])}
          {...appearance}
        />
      ))}
    </>
  );
}
