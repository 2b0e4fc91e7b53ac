import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {TextLink} from '../../components/TextLink';
import {LEGAL_DOCUMENTS} from '../settings/LegalScreen';

export function LegalLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap={SPACING.tiny}>
      <AppText variant="caption" color="secondary" isCentered>
        {t('legal.agreement')}
      </AppText>
      <Row gap={SPACING.screen} isWrapping style={styles.links}>
        {LEGAL_DOCUMENTS.map(document => (
          <TextLink
            key={document}
            label={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', {document})}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
