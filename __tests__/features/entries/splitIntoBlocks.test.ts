import { getPlainText } from '../../../src/core/richText/textRuns';
import { splitIntoBlocks } from '../../../src/features/entries/splitIntoBlocks';

const LIMITS = { maxLength: 9, maxLineCount: 3 };

it.each([
  ['keeps text within the limits whole', 'one\ntwo', ['one\ntwo']],
  ['prefers a line break to a space', 'one\ntwo three', ['one', 'two three']],
  ['splits a long line at a space', 'one two three', ['one two ', 'three']],
  ['limits the line count', 'a\nb\nc\nd', ['a\nb\nc', 'd']],
  ['keeps a surrogate pair together', '🌊🌊🌊🌊🌊', ['🌊🌊🌊🌊', '🌊']],
])('%s', (_name, text, expectedTexts) => {
  const blocks = splitIntoBlocks([{ text, marks: [] }], LIMITS);

  expect(blocks.map(getPlainText)).toEqual(expectedTexts);
});

it('keeps the marks of a run that spans two blocks', () => {
  const blocks = splitIntoBlocks([{ text: 'one two three', marks: ['bold'] }], LIMITS);

  expect(blocks.flat().map((run) => run.marks)).toEqual([['bold'], ['bold']]);
});
