import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {StackHeader} from '../../components/Header';
import {Column, Row} from '../../components/Layout';
import {Screen, ScrollContent} from '../../components/Screen';
import {TextLink} from '../../components/TextLink';

interface BrandHeadingProps {
  title: string;
  message: string;
}

export function BrandHeading({title, message}: BrandHeadingProps): ReactElement {
  return (
    <Column gap={SPACING.tiny} style={styles.heading}>
      <BrandMark />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

export function AuthLayout({
  children,
  ...heading
}: PropsWithChildren<BrandHeadingProps>): ReactElement {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <BrandHeading {...heading} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

export function AuthFooter({
  question,
  label,
  onPress,
}: {
  question: string;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Row gap={SPACING.tiny} isWrapping style={styles.footer}>
      <AppText color="secondary">{question}</AppText>
      <TextLink label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', marginBottom: SPACING.small},
  title: {marginTop: SPACING.gap},
  footer: {justifyContent: 'center', marginTop: SPACING.gap},
});
