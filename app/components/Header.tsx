import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../core/design/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

const BACK_ICONS = {back: 'chevron-back', close: 'close', minimize: 'chevron-down'} as const;

/** The large title of a tab. Its children are the buttons on the right. */
export function TabHeader({
  title,
  caption,
  children,
}: PropsWithChildren<{title: string; caption?: string}>): ReactElement {
  return (
    <Row gap={SPACING.small} style={[styles.header, styles.tabHeader]}>
      <Column gap={0} isFlexible>
        {caption !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  backKind?: keyof typeof BACK_ICONS;
  onBack?: () => void;
}

export function BackButton({
  backKind = 'back',
  onBack,
}: Omit<StackHeaderProps, 'title'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={BACK_ICONS[backKind]}
      label={t(`common.${backKind}`)}
      onPress={onBack ?? (() => navigation.isFocused() && navigation.goBack())}
    />
  );
}

/** The header of a pushed screen. Its children are the buttons on the right. */
export function StackHeader({
  title,
  children,
  ...backProps
}: PropsWithChildren<StackHeaderProps>): ReactElement {
  return (
    <Row gap={SPACING.small} style={styles.header}>
      <BackButton {...backProps} />
      <Column isFlexible>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.stackTitle}>
            {title}
          </AppText>
        )}
      </Column>
      <Row gap={SPACING.small} style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.screen, paddingTop: 6, paddingBottom: SPACING.gap},
  tabHeader: {minHeight: 70},
  stackTitle: {fontSize: 17},
  actions: {minWidth: 40, justifyContent: 'flex-end'},
});
