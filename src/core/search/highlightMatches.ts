import type { TextRun } from '../../models/RichText';
import { getPlainText, sliceRuns } from '../richText/textRuns';
import { isPrefix, parseSearchTerms, type SearchTerm, type Token, tokenizeText } from './tokenize';

/** Little enough that the first match falls on the snippet's first two lines. */
const LEADING_CONTEXT_LENGTH = 20;
const SNIPPET_LENGTH = 320;

interface HighlightedRun extends TextRun {
  isHighlighted?: boolean;
}

type TextRange = Pick<Token, 'start' | 'end'>;

function isTermAt(tokens: Token[], tokenIndex: number, term: SearchTerm): boolean {
  return term.every(({ value }, offset) => {
    const textValue = tokens[tokenIndex + offset]?.value;
    return isPrefix(term, offset) ? textValue?.startsWith(value) : textValue === value;
  });
}

function findMatchedTokens(tokens: Token[], terms: SearchTerm[]): TextRange[] {
  let matchEndIndex = 0;
  return tokens.filter((_, index) => {
    for (const term of terms) {
      if (isTermAt(tokens, index, term))
        matchEndIndex = Math.max(matchEndIndex, index + term.length);
    }
    return index < matchEndIndex;
  });
}

/** An excerpt of `runs` from just before the first match of `query`, or null without a match. */
export function highlightMatches(runs: TextRun[], query: string): HighlightedRun[] | null {
  const text = getPlainText(runs);
  const tokens = tokenizeText(text);
  const matches = findMatchedTokens(tokens, parseSearchTerms(query));
  const firstMatch = matches[0];
  if (!firstMatch) return null;

  // Both ends fall on token boundaries, so that no word or surrogate pair is cut.
  const contextStart = firstMatch.start - LEADING_CONTEXT_LENGTH;
  const contextWord = tokens.find((token) => token.isWord && token.start >= contextStart);
  const start = contextStart <= 0 ? 0 : Math.min(contextWord?.start ?? Infinity, firstMatch.start);
  const end = tokens.find((token) => token.end >= start + SNIPPET_LENGTH)?.end ?? text.length;

  const excerpt: HighlightedRun[] = start === 0 ? [] : [{ text: '…', marks: [] }];
  let position = start;
  for (const match of matches.filter((range) => range.end <= end)) {
    excerpt.push(
      ...sliceRuns(runs, position, match.start),
      ...sliceRuns(runs, match.start, match.end).map((run) => ({ ...run, isHighlighted: true })),
    );
    position = match.end;
  }
  excerpt.push(...sliceRuns(runs, position, end));
  return excerpt.map((run) => ({ ...run, text: run.text.replace(/\s+/g, ' ') }));
}
