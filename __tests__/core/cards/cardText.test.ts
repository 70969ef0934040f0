import {
  getCardRuns,
  getTextAmount,
  getTextDirection,
  isLatinText,
} from '../../../src/core/cards/cardText';
import { MAX_FITTED_LENGTH } from '../../../src/core/cards/textFit';
import { getPlainText } from '../../../src/core/richText/textRuns';

function createRuns(text: string) {
  return [{ text, marks: [] }];
}

describe('getCardRuns', () => {
  it('trims whitespace across runs and keeps the marks', () => {
    const runs = getCardRuns([
      { text: '\n\n', marks: [] },
      { text: ' no ', marks: ['strike'] },
      { text: 'yes\n', marks: [] },
    ]);

    expect(runs).toEqual([
      { text: 'no ', marks: ['strike'] },
      { text: 'yes', marks: [] },
    ]);
  });

  it('is empty for whitespace', () => {
    expect(getCardRuns(createRuns(' \n '))).toEqual([]);
  });

  it('keeps just enough of a long entry to know that it is cut', () => {
    const runs = getCardRuns(createRuns('a'.repeat(100_000)));

    expect(getPlainText(runs)).toHaveLength(MAX_FITTED_LENGTH + 1);
  });
});

it('counts a wide character as two letters', () => {
  expect(getTextAmount(createRuns('a'.repeat(40)))).toBe('short');
  expect(getTextAmount(createRuns('山'.repeat(40)))).toBe('medium');
});

it.each([
  ['Hello שלום', 'ltr'],
  ['1. 😀 שלום hello', 'rtl'],
  ['مرحبا', 'rtl'],
  ['😀', 'ltr'],
])('gives %s the direction %s', (text, expectedDirection) => {
  expect(getTextDirection(createRuns(text))).toBe(expectedDirection);
});

it.each([
  ['“Été”', true],
  ['😀 42', true],
  ['Привет', false],
  ['今日 OK', false],
])('classifies %s as Latin: %s', (text, isExpected) => {
  expect(isLatinText(createRuns(text))).toBe(isExpected);
});
