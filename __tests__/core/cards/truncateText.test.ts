import fc from 'fast-check';

import { breakAtEveryWord, truncateRuns } from '../../../src/core/cards/truncateText';
import { getPlainText } from '../../../src/core/richText/textRuns';

function truncateText(text: string, maxLength: number) {
  return getPlainText(truncateRuns([{ text, marks: [] }], maxLength));
}

describe('truncateRuns', () => {
  it('cuts before a word that crosses maxLength', () => {
    expect(truncateText('Walked up the ridge today', 17)).toBe('Walked up the…');
  });

  it('keeps a word that ends at maxLength', () => {
    expect(truncateText('Walked up the ridge today', 19)).toBe('Walked up the ridge…');
  });

  it('drops punctuation and blank lines before the ellipsis', () => {
    expect(truncateText('I was fine.\n\nThen it rained', 14)).toBe('I was fine…');
  });

  it('keeps a cut run struck through', () => {
    const runs = [
      { text: 'I was ', marks: [] },
      { text: 'never going back there', marks: ['strike' as const] },
    ];

    expect(truncateRuns(runs, 19)).toEqual([
      { text: 'I was ', marks: [] },
      { text: 'never going', marks: ['strike'] },
      { text: '…', marks: [] },
    ]);
  });

  it('does not treat a change of marks as a word boundary', () => {
    const runs = [
      { text: 'so un', marks: [] },
      { text: 'happy', marks: ['bold' as const] },
    ];

    expect(getPlainText(truncateRuns(runs, 7))).toBe('so…');
  });

  it('cuts Japanese between characters', () => {
    expect(truncateText('今日は 山に登って夕日を見た', 8)).toBe('今日は 山に登っ…');
  });

  it('cuts inside a word that is longer than a line', () => {
    expect(truncateText(`See ${'a'.repeat(100)}`, 54)).toBe(`See ${'a'.repeat(50)}…`);
  });

  it.each(['😀', '👩‍👩‍👧', '👍🏽', '🇳🇿', '❤️', 'e\u0301'])('never splits the grapheme %s', (grapheme) => {
    fc.assert(
      fc.property(fc.nat(39), (maxLength) => {
        const expectedText = grapheme.repeat(Math.floor(maxLength / grapheme.length));
        expect(truncateText(grapheme.repeat(40), maxLength)).toBe(`${expectedText}…`);
      }),
    );
  });
});

describe('breakAtEveryWord', () => {
  it('puts each word on a line and leaves out characters that wrap anywhere', () => {
    const runs = breakAtEveryWord([{ text: 'one  two 山に登る 😀 three', marks: ['bold'] }]);

    expect(runs).toEqual([{ text: 'one\ntwo\nthree', marks: ['bold'] }]);
  });
});
