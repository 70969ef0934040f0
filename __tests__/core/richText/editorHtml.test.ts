import fc from 'fast-check';

import {
  convertEditorHtmlToRuns,
  convertRunsToEditorHtml,
} from '../../../src/core/richText/editorHtml';
import { createSnippet } from '../../../src/core/richText/snippet';
import { getPlainText, normalizeRuns } from '../../../src/core/richText/textRuns';
import { TEXT_MARKS } from '../../../src/models/RichText';

const FRAGMENTS = [
  '<b>',
  '</p>',
  '&amp;',
  '&#39;',
  '"',
  ' ',
  '  ',
  '\t',
  '\u00a0',
  '👩‍👩‍👧',
  'שלום',
  '公园',
];

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme' })))
  .map((parts) => parts.join(''));
const runArbitrary = fc.oneof(
  fc.record({ text: textArbitrary, marks: fc.subarray([...TEXT_MARKS]) }),
  fc.constant({ text: '\n', marks: [] }),
);

it('converts runs to editor HTML and back without loss', () => {
  fc.assert(
    fc.property(fc.array(runArbitrary).map(normalizeRuns), (runs) => {
      expect(convertEditorHtmlToRuns(convertRunsToEditorHtml(runs))).toEqual(runs);
    }),
    { numRuns: 300 },
  );
});

it('escapes only the entities that the editor decodes', () => {
  expect(convertRunsToEditorHtml([{ text: '<b> & "x"', marks: ['bold'] }])).toBe(
    '<html><p><b>&lt;b&gt; &amp; "x"</b></p></html>',
  );
});

it('reads nested marks', () => {
  expect(convertEditorHtmlToRuns('<html><p><s>a<b>b</b></s></p></html>')).toEqual([
    { text: 'a', marks: ['strike'] },
    { text: 'b', marks: ['bold', 'strike'] },
  ]);
});

it.each([
  ['an empty document', '<html>\n<p></p>\n</html>', ''],
  ['an empty line', '<html>\n<p>a</p>\n<br>\n<p>b</p>\n</html>', 'a\n\nb'],
  ['a heading', '<html>\n<h1>Title</h1>\n<p>text</p>\n</html>', 'Title\ntext'],
  ['a link', '<html><p>see <a href="https://example.com">this</a></p></html>', 'see this'],
  ['a bulleted list', '<html>\n<ul>\n<li>a</li>\n<li>b</li>\n</ul>\n</html>', '• a\n• b'],
  ['a numbered list', '<html><ol><li>a</li><li>b</li></ol></html>', '1. a\n2. b'],
  ['a quote', '<html><blockquote>\n<p>a</p>\n<p>b</p>\n</blockquote></html>', 'a\nb'],
  ['a code block', '<html><codeblock>\n<p>  a()</p>\n</codeblock></html>', '  a()'],
  ['a styled span', '<html><p><span style="color: red">a</span><img src="x"/></p></html>', 'a'],
])('keeps the text of %s', (_name, html, expected) => {
  expect(getPlainText(convertEditorHtmlToRuns(html))).toBe(expected);
});

it('creates a snippet that starts at the first word and has no line breaks', () => {
  expect(createSnippet([{ text: '\n\n one\n\ntwo', marks: ['italic'] }])).toEqual([
    { text: 'one two', marks: ['italic'] },
  ]);
});
