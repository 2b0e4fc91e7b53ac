import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Row, Spacer} from './Layout';
import {TextLink} from './TextLink';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: {label: string; onPress: () => void};
}

export function SectionHeader({title, count, action}: SectionHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap={6} style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="section" color="secondary" isTabular>
          {t('common.number', {value: count})}
        </AppText>
      )}
      <Spacer />
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({header: {marginTop: 6}});
