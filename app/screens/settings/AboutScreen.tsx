import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useDevice} from '../../context/RuntimeContext';
import {BrandHeading} from '../auth/AuthLayout';
import {FeatureList} from '../auth/WelcomeScreen';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const {appVersion} = useDevice();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScrollContent>
        <BrandHeading
          title={t('common.appName')}
          message={t('settings.about.version', {version: appVersion})}
        />
        <Card>
          <AppText>{t('settings.about.description')}</AppText>
        </Card>
        <FeatureList />
        <SectionHeader title={t('settings.about.credits')} />
        <Card>
          <AppText color="secondary">{t('settings.about.creditsText')}</AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
