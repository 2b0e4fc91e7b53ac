import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import type {AuthScreenProps} from '../../navigation/types';
import {BrandHeading} from './AuthLayout';

const FEATURES = [
  {name: 'record', icon: 'mic', tone: 'error'},
  {name: 'tasks', icon: 'checkbox', tone: 'warning'},
  {name: 'briefings', icon: 'sparkles', tone: 'accent'},
  {name: 'cadence', icon: 'hand-left', tone: 'success'},
] as const;

export function FeatureList(): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {FEATURES.map(({name, ...tile}) => (
        <ListRow
          key={name}
          {...tile}
          title={t(`auth.features.${name}.title`)}
          subtitle={t(`auth.features.${name}.subtitle`)}
        />
      ))}
    </RowGroup>
  );
}

export function WelcomeScreen({navigation}: AuthScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <BrandHeading title={t('common.appName')} message={t('auth.tagline')} />
        <FeatureList />
      </ScrollContent>
      <BottomBar>
        <Button label={t('auth.getStarted')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="tinted"
          label={t('auth.haveAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.screen},
});
