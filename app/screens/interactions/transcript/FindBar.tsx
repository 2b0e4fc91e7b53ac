import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SPACING} from '../../../../core/design/tokens';
import type {TranscriptSegment} from '../../../../core/interactions/types';
import {matchesClauses, MAX_QUERY_LENGTH, parseQuery} from '../../../../core/search/query';
import {buildTokenText} from '../../../../core/search/tokens';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {ScreenSection} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';

export interface FindResult {
  query: string;
  segmentIndex: number;
}

export function FindBar({
  segments,
  onResult,
}: {
  segments: TranscriptSegment[];
  onResult: (result: FindResult | null) => void;
}): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [matchIndex, setMatchIndex] = useState(0);
  const tokenTexts = useMemo(() => segments.map(({text}) => buildTokenText(text)), [segments]);
  const segmentIndexes = useMemo(() => {
    const clauses = parseQuery(query);
    return tokenTexts.flatMap((text, index) => (matchesClauses(text, clauses) ? index : []));
  }, [tokenTexts, query]);
  const matchCount = segmentIndexes.length;
  const segmentIndex = segmentIndexes.at(matchIndex);

  useEffect(
    () => onResult(segmentIndex === undefined ? null : {query, segmentIndex}),
    [onResult, query, segmentIndex],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    setMatchIndex(0);
  }

  function moveMatch(offset: number): void {
    setMatchIndex((matchIndex + offset + matchCount) % matchCount);
  }

  return (
    <ScreenSection>
      <Row gap={SPACING.small}>
        <Column isFlexible>
          <SearchField
            autoFocus
            placeholder={t('transcript.find')}
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={changeQuery}
            trailing={
              query.trim() !== '' && (
                <AppText variant="caption" color="secondary" isTabular aria-live="polite">
                  {matchCount > 0
                    ? t('transcript.matchPosition', {position: matchIndex + 1, matchCount})
                    : t('transcript.noMatches')}
                </AppText>
              )
            }
          />
        </Column>
        <IconButton
          icon="chevron-up"
          label={t('transcript.previousMatch')}
          disabled={matchCount < 2}
          onPress={() => moveMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('transcript.nextMatch')}
          disabled={matchCount < 2}
          onPress={() => moveMatch(1)}
        />
      </Row>
    </ScreenSection>
  );
}
