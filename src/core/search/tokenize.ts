export interface Token {
  /** Folded for case and accents. Contains no whitespace or ASCII punctuation but `_`. */
  value: string;
  /** Any other token is a single character. */
  isWord: boolean;
  /** The range in the source text, in UTF-16 code units. */
  start: number;
  end: number;
}

/** Tokens that must be adjacent in a match. */
export type SearchTerm = Pick<Token, 'value' | 'isWord'>[];

/** Starts each token that is not text: a symbol's code point, or a filter's name. */
export const RESERVED_PREFIX = '_';

/** Thai, Lao, Myanmar, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3040-\\u30FF\\u3400-\\u9FFF' +
  '\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{3FFFF}';
const WORD_CHARACTER = `(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}]`;
/** Variation selectors and kana voicing marks, which belong to the character before them. */
const MODIFIER = '[\\uFE00-\\uFE0F\\u3099\\u309A]';
const TOKEN = new RegExp(`((?:${WORD_CHARACTER})+)|[^\\s\\p{Cf}]${MODIFIER}*`, 'gu');

const ASCII_WORD = /^[a-z0-9]+$/;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}]/gu;
/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs, variation selectors. */
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|[\uFE00-\uFE0F]/g;

/** Equivalents that Unicode normalization does not produce. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function replaceEquivalents(text: string): string {
  return text.replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

function foldLetters(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (ASCII_WORD.test(lowercaseText)) return lowercaseText;
  return replaceEquivalents(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replace(NON_WORD_CHARACTERS, '');
}

function encodeSymbol(symbol: string): string {
  return RESERVED_PREFIX + replaceEquivalents(symbol).codePointAt(0)?.toString(16);
}

/** Splits `text` into words, and into single characters for symbols and unspaced scripts. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: source, 1: word, index }) => {
    const letters = foldLetters(source);
    return {
      value: letters || encodeSymbol(source),
      isWord: word !== undefined && letters !== '',
      start: index,
      end: index + source.length,
    };
  });
}

/** One term per whitespace-separated part of `query`. */
export function parseSearchTerms(query: string): SearchTerm[] {
  return query
    .split(/\s+/)
    .map(tokenizeText)
    .filter((term) => term.length > 0);
}

/** A term's last token matches by prefix when it is a word. Every other token matches exactly. */
export function isPrefix(term: SearchTerm, tokenIndex: number): boolean {
  return tokenIndex === term.length - 1 && term[tokenIndex]?.isWord === true;
}
