import type {ReactElement, ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../../core/design/tokens';
import type {SearchHit} from '../../../core/search/types';
import {findTextRanges} from '../../../core/text/findTextRanges';
import {AppText} from '../../components/AppText';
import {HighlightedText} from '../../components/HighlightedText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';

export interface HitProps {
  hit: SearchHit;
  query: string;
  onOpen: (query: string) => void;
}

interface HitLayoutProps extends HitProps {
  title: string;
  /** Without it, the snippet is the second line. */
  subtitle?: string;
  leading?: ReactNode;
  /** A control before the row, outside its press area. */
  control?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onNavigate: () => void;
}

/** A list row whose title and snippet show the matches of `query`. */
export function HitLayout({
  hit: {snippet},
  query,
  title,
  subtitle,
  leading,
  control,
  trailing,
  onOpen,
  onNavigate,
}: HitLayoutProps): ReactElement {
  function openHit(): void {
    Keyboard.dismiss();
    onOpen(query);
    onNavigate();
  }

  return (
    <Row gap={0} style={styles.container}>
      {control && <View style={styles.control}>{control}</View>}
      <Touchable onPress={openHit} style={[styles.row, Boolean(control) && styles.afterControl]}>
        {leading}
        <Column gap={SPACING.tiny} isFlexible>
          <Row gap={SPACING.small} style={styles.heading}>
            <Column gap={0} isFlexible>
              <HighlightedText
                variant="strong"
                numberOfLines={2}
                text={title}
                ranges={findTextRanges(title, query)}
              />
              {subtitle ? (
                <AppText variant="caption" color="secondary" numberOfLines={1}>
                  {subtitle}
                </AppText>
              ) : (
                snippet && (
                  <HighlightedText
                    variant="caption"
                    color="secondary"
                    numberOfLines={2}
                    {...snippet}
                  />
                )
              )}
            </Column>
            {trailing || <Icon name="chevron-forward" size={18} color="secondary" />}
          </Row>
          {Boolean(subtitle) && snippet && (
            <HighlightedText color="secondary" numberOfLines={2} {...snippet} />
          )}
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'flex-start'},
  control: {paddingLeft: SPACING.card, paddingTop: 10},
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.gap,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  afterControl: {paddingLeft: SPACING.gap},
  heading: {minHeight: SIZES.tile},
});
