import xor from 'lodash/xor';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Illustration} from '../../components/Illustration';
import {LanguageList} from '../../components/LanguageList';
import {Column, Row, Spacer} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScreenSection, ScrollContent} from '../../components/Screen';
import {TextLink} from '../../components/TextLink';
import {useDevice} from '../../context/RuntimeContext';
import {useTheme} from '../../context/ThemeContext';
import type {PermissionName} from '../../device/systemServices';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';

const STEPS = ['languages', 'microphone', 'notifications'] as const;

function PermissionIllustration({permission}: {permission: PermissionName}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollContent contentContainerStyle={styles.illustration}>
      <Illustration icon={permission === 'microphone' ? 'mic' : 'notifications'} size={256} />
      <Notice icon="shield-checkmark" tone="success" text={t(`onboarding.${permission}.note`)} />
    </ScrollContent>
  );
}

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {Pager, permissions} = useDevice();
  const dispatch = useAppDispatch();
  const {locales} = useUser();
  const [stepIndex, setStepIndex] = useState(0);
  const currentStep = STEPS[stepIndex];

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function advanceStep(): void {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      dispatch(updateUser({isOnboarded: true}));
    }
  }

  async function confirmStep(): Promise<void> {
    if (currentStep !== 'languages') {
      await permissions.request(currentStep);
    }
    advanceStep();
  }

  return (
    <Screen>
      <ScreenSection>
        <Row style={styles.header}>
          <Row
            gap={6}
            accessible
            role="progressbar"
            aria-label={t('onboarding.progress', {step: stepIndex + 1, stepCount: STEPS.length})}>
            {STEPS.map((step, index) => (
              <View
                key={step}
                style={[
                  styles.stepMark,
                  {backgroundColor: index <= stepIndex ? colors.primary : colors.divider},
                ]}
              />
            ))}
          </Row>
          <Spacer />
          <TextLink label={t('common.skip')} color="secondary" onPress={advanceStep} />
        </Row>
      </ScreenSection>
      <Pager pageIndex={stepIndex} onPageChange={setStepIndex}>
        {STEPS.map(step => (
          <Column key={step} gap={0} isFlexible>
            <ScreenSection style={styles.heading}>
              <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                {t(`onboarding.${step}.title`)}
              </AppText>
              <AppText color="secondary">{t(`onboarding.${step}.message`)}</AppText>
            </ScreenSection>
            {step === 'languages' ? (
              <LanguageList
                selectedCodes={locales}
                preferredCodes={locales}
                onSelect={code => dispatch(updateUser({locales: xor(locales, [code])}))}
              />
            ) : (
              <PermissionIllustration permission={step} />
            )}
          </Column>
        ))}
      </Pager>
      <BottomBar>
        <Button label={t(`onboarding.${currentStep}.action`)} onPress={confirmStep} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: SIZES.touchTarget, marginBottom: SPACING.gap},
  stepMark: {width: 36, height: 6, borderRadius: RADII.pill},
  heading: {gap: SPACING.small, paddingBottom: SPACING.screen},
  illustration: {flexGrow: 1, justifyContent: 'space-evenly'},
});
