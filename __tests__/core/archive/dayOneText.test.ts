import fc from 'fast-check';

import { dayOneEntrySchema } from '../../../src/core/archive/dayOne/dayOneSchemas';
import { convertDayOneText } from '../../../src/core/archive/dayOne/dayOneText';
import { splitRunsByLength } from '../../../src/core/archive/dayOne/splitRunsByLength';
import { getPlainText } from '../../../src/core/richText/textRuns';

function convertEntry(fields: object) {
  return convertDayOneText(dayOneEntrySchema.parse(fields));
}

function convertNodes(contents: object[], text?: string) {
  return convertEntry({ richText: JSON.stringify({ contents }), text }).bodyRich;
}

describe('richText', () => {
  it('is preferred to the Markdown text', () => {
    expect(getPlainText(convertNodes([{ text: '2 * 3 * 4' }], 'other'))).toBe('2 * 3 * 4');
  });

  it.each([
    ['bold', 'bold'],
    ['italic', 'italic'],
    ['underline', 'underline'],
    ['strikethrough', 'strike'],
  ])('maps the attribute %s to the mark %s', (attribute, mark) => {
    expect(convertNodes([{ text: 'word', attributes: { [attribute]: true } }])).toEqual([
      { text: 'word', marks: [mark] },
    ]);
  });

  it('makes a header bold', () => {
    const nodes = [{ text: 'Title\n', attributes: { line: { header: 1 } } }, { text: 'Body' }];

    expect(convertNodes(nodes)).toEqual([
      { text: 'Title', marks: ['bold'] },
      { text: '\nBody', marks: [] },
    ]);
  });

  it.each([
    [{ listStyle: 'bulleted' }, '• a\n• b'],
    [{ listStyle: 'bulleted', indentLevel: 2 }, '    • a\n    • b'],
    [{ listStyle: 'numbered' }, '1. a\n2. b'],
    [{ listStyle: 'checkbox', checked: true }, '☑ a\n☑ b'],
    [{ quote: true }, '> a\n> b'],
  ])('prefixes the lines with attributes %j', (line, expected) => {
    expect(getPlainText(convertNodes([{ text: 'a\nb\n', attributes: { line } }]))).toBe(expected);
  });

  it('keeps the address of a link', () => {
    const nodes = [{ text: 'recipe', attributes: { linkURL: 'https://example.com/r' } }];

    expect(getPlainText(convertNodes(nodes))).toBe('recipe (https://example.com/r)');
  });

  it('reads the array under the documented name, nodes', () => {
    const { bodyRich } = convertEntry({ richText: '{"nodes":[{"text":"Hello"}]}' });

    expect(getPlainText(bodyRich)).toBe('Hello');
  });

  it.each([
    ['is malformed', '{"contents":['],
    ['is empty', '{"contents":[]}'],
    ['holds a table', '{"contents":[{"text":"a"},{"embeddedObjects":[{"type":"markdown"}]}]}'],
  ])('gives way to the Markdown text when it %s', (_description, richText) => {
    expect(getPlainText(convertEntry({ richText, text: 'From text' }).bodyRich)).toBe('From text');
  });
});

describe('Markdown', () => {
  it('converts nested emphasis', () => {
    expect(convertEntry({ text: '**a *b***~~c~~' }).bodyRich).toEqual([
      { text: 'a ', marks: ['bold'] },
      { text: 'b', marks: ['bold', 'italic'] },
      { text: 'c', marks: ['strike'] },
    ]);
  });

  it.each([
    ['escaped punctuation', 'Well\\. Twenty\\-one \\(ish\\)\\!', 'Well. Twenty-one (ish)!'],
    ['zero-width spaces', 'un\u200B**real**\u200Bly', 'unreally'],
    ['paragraphs and line breaks', 'a\r\nb\r\n\r\nc', 'a\nb\n\nc'],
    ['text that resembles HTML', 'I <3 <b>Tom</b> & Jo', 'I <3 <b>Tom</b> & Jo'],
    ['single tildes', '~5km~6km', '~5km~6km'],
    ['nested lists', '- a\n  - b\n- [x] c', '• a\n    • b\n☑ c'],
    ['a numbered list', '3. a\n4. b', '3. a\n4. b'],
    ['a table', '| a | b |\n|---|---|\n| 1 | 2 |', 'a | b\n1 | 2'],
    ['a code block', '```\nlet *a*\n```', 'let *a*'],
    ['a bare address', 'See https://example.com', 'See https://example.com'],
    ['a media reference', 'Look\n\n![](dayone-moment://AB12)', 'Look'],
  ])('converts %s', (_description, text, expected) => {
    expect(getPlainText(convertEntry({ text }).bodyRich)).toBe(expected);
  });

  it('lists media identifiers in reading order', () => {
    const text =
      '![](dayone-moment:/video/V1) ![](dayone-moment://P1) ![](dayone-moment:/audio/A1)';

    expect(convertEntry({ text }).mediaIdentifiers).toEqual(['V1', 'P1', 'A1']);
  });
});

it('appends tags as the last line', () => {
  const { bodyRich } = convertEntry({ text: 'Home', tags: ['family', 'trip'] });

  expect(getPlainText(bodyRich)).toBe('Home\n\n#family #trip');
});

it('splits any text into parts within maxLength without changing a character', () => {
  const runs = fc.array(
    fc.record({
      text: fc.string({ unit: fc.constantFrom('a', ' ', '\n', '🌧') }),
      marks: fc.constant([]),
    }),
  );

  fc.assert(
    fc.property(runs, fc.integer({ min: 2, max: 12 }), (input, maxLength) => {
      const parts = splitRunsByLength(input, maxLength).map(getPlainText);

      expect(parts.flatMap((part) => [...part])).toEqual([...getPlainText(input)]);
      expect(parts.filter((part) => part.length > maxLength)).toEqual([]);
    }),
  );
});
