import { highlightMatches } from '../../../src/core/search/highlightMatches';

/** The excerpt with each highlighted run in brackets. */
function formatExcerpt(text: string, query: string) {
  return highlightMatches([{ text, marks: [] }], query)
    ?.map((run) => (run.isHighlighted ? `[${run.text}]` : run.text))
    .join('');
}

describe('highlightMatches', () => {
  it('highlights each word that a term begins, as it was written', () => {
    expect(formatExcerpt('Café and cafeteria', 'cafe')).toBe('[Café] and [cafeteria]');
  });

  it('highlights CJK characters only where they are adjacent', () => {
    expect(formatExcerpt('公里的公园', '公园')).toBe('公里的[公][园]');
  });

  it('starts at a word shortly before a late match', () => {
    expect(
      formatExcerpt('The long way home along the canal. Bought too many lemons.', 'lemon'),
    ).toBe('…Bought too many [lemons].');
  });

  it('ends a long excerpt at a token', () => {
    expect(formatExcerpt(`heron ${'🙂'.repeat(1000)}`, 'heron')).toMatch(
      /^\[heron\] 🙂{100,200}$/u,
    );
  });

  it('keeps the marks of a match', () => {
    expect(highlightMatches([{ text: 'never', marks: ['strike'] }], 'nev')).toEqual([
      { text: 'never', marks: ['strike'], isHighlighted: true },
    ]);
  });

  it('returns null when the text has no match', () => {
    expect(highlightMatches([{ text: 'Lunch', marks: [] }], 'porto')).toBeNull();
  });
});
