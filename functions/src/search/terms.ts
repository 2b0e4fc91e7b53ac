import sortBy from 'lodash/sortBy';
import type {Clause} from '../../../core/search/query';
import type {Tier} from '../../../core/search/ranking';
import {isUnsegmentedToken, splitTokens} from '../../../core/search/tokens';
import type {SearchDocument} from '../../../core/search/types';

// A term is a prefix (`lis`), a whole token (`lisbon_`) or two adjacent tokens (`next_week`).
// A document that matches a query has all of that query's terms; the matcher decides the rest.

const MAX_PREFIX_LENGTH = 10;
/** Short tokens occur in most documents, so only their pairs narrow down a phrase. */
const MAX_PAIRED_TOKEN_LENGTH = 5;
const MAX_QUERY_TERM_COUNT = 8;
const TITLE_TERM_PREFIX = '_';

function listPrefixes(token: string): string[] {
  const characters = [...token].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

function getPrefixTerm(token: string): string {
  return [...token].slice(0, MAX_PREFIX_LENGTH).join('');
}

function getWholeTokenTerm(token: string): string {
  return `${getPrefixTerm(token)}_`;
}

function listPairTerms(tokens: string[]): string[] {
  return tokens.slice(1).flatMap((token, index) => {
    const previousToken = tokens[index];
    const isPaired = Math.max(previousToken.length, token.length) <= MAX_PAIRED_TOKEN_LENGTH;
    return isPaired ? `${previousToken}_${token}` : [];
  });
}

function listTextTerms(texts: string[]): string[] {
  const tokenLists = texts.map(splitTokens);
  const distinctTokens = [...new Set(tokenLists.flat())];
  return [
    ...new Set([
      ...distinctTokens.filter(token => !isUnsegmentedToken(token)).flatMap(listPrefixes),
      ...distinctTokens.map(getWholeTokenTerm),
      ...tokenLists.flatMap(listPairTerms),
    ]),
  ];
}

export function listDocumentTerms({group, title, passages}: SearchDocument): string[] {
  const titleTerms = group === 'contacts' ? listTextTerms([title]) : [];
  return [
    ...titleTerms.map(term => TITLE_TERM_PREFIX + term),
    ...listTextTerms([title, ...passages.map(({text}) => text)]),
  ];
}

function listClauseTerms({tokens, isPrefix}: Clause, isExact: boolean): string[] {
  const wholeTokens = isPrefix && !isExact ? tokens.slice(0, -1) : tokens;
  return [
    ...listPairTerms(wholeTokens),
    ...wholeTokens.map(getWholeTokenTerm),
    ...tokens.slice(wholeTokens.length).map(getPrefixTerm),
  ];
}

/** Returns terms that every match of `tier` has, with the longest, and likely rarest, first. */
export function listQueryTerms(clauses: Clause[], {scope, isExact}: Tier): string[] {
  const terms = new Set(clauses.flatMap(clause => listClauseTerms(clause, isExact)));
  return sortBy([...terms], term => -term.length)
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map(term => (scope === 'title' ? TITLE_TERM_PREFIX + term : term));
}
