import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';

interface CountsCardProps {
  counts: {label: string; count: number; tone: Tone}[];
}

export function CountsCard({counts}: CountsCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap={0}>
        {counts.map(({label, count, tone}) => (
          <Column
            key={label}
            accessible
            aria-label={t('import.labeledCount', {label, value: count})}
            gap={0}
            isFlexible>
            <AppText
              variant="title"
              color={count > 0 ? tone : 'secondary'}
              isCentered
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit>
              {t('common.number', {value: count})}
            </AppText>
            <AppText variant="caption" color="secondary" isCentered>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
