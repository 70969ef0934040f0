import { render, screen } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { ReportCardStatusContext } from '../../../src/features/shareCard/components/cards/cardStatus';
import { FittedText } from '../../../src/features/shareCard/components/cards/FittedText';
import type { TextRun } from '../../../src/models/RichText';

const BOX = { width: 400, height: 400 };
const MIN_FONT_SIZE = 23;
const MAX_FONT_SIZE = 84;

/** Jest has no text layout. This one wraps anywhere and makes each character one em wide. */
function layOutText({ style, children }: TextProps) {
  const { fontSize = 0, lineHeight = 0, width = Infinity } = StyleSheet.flatten(style) ?? {};
  const spans = Children.toArray(children) as ReactElement<{ children: string }>[];
  const lines = spans
    .map((span) => span.props.children)
    .join('')
    .split('\n');
  const lineWidths = lines.map((line) => line.length * fontSize);
  const wrappedCounts = lineWidths.map((lineWidth) => Math.ceil(lineWidth / Number(width)));
  return {
    offsetWidth: Math.max(...lineWidths),
    offsetHeight: wrappedCounts.reduce((sum, count) => sum + count) * lineHeight,
  };
}

beforeAll(() => {
  for (const property of ['offsetWidth', 'offsetHeight'] as const) {
    Object.defineProperty(Text.prototype, property, {
      get() {
        return layOutText(this.props)[property];
      },
    });
  }
});

function renderFittedText(runs: TextRun[]) {
  const reportStatus = jest.fn();
  const createElement = (box: typeof BOX) => (
    <ReportCardStatusContext value={reportStatus}>
      <FittedText runs={runs} cardStyle="paper" box={box} />
    </ReportCardStatusContext>
  );
  render(createElement(BOX));
  return { reportStatus, resizeBox: (box: typeof BOX) => screen.rerender(createElement(box)) };
}

function createRuns(text: string): TextRun[] {
  return [{ text, marks: [] }];
}

it('sets a short word at the maximum size', () => {
  renderFittedText(createRuns('Yes'));

  expect(screen.root).toHaveStyle({ fontSize: MAX_FONT_SIZE });
});

it('shrinks until the widest word fits on a line', () => {
  renderFittedText(createRuns('so remarkable'));

  expect(screen.root).toHaveStyle({ fontSize: 39 });
});

it('cuts long text after a whole word at the minimum size', () => {
  renderFittedText(createRuns('seven '.repeat(300)));

  expect(screen.root).toHaveStyle({ fontSize: MIN_FONT_SIZE });
  expect(screen.root).toHaveTextContent(/^(seven )+seven…$/);
});

it('reports that it cut the text', () => {
  const { reportStatus } = renderFittedText(createRuns('seven '.repeat(300)));

  expect(reportStatus).toHaveBeenLastCalledWith({ isTruncated: true });
});

it('restores cut text when its box grows', () => {
  const { reportStatus, resizeBox } = renderFittedText(createRuns('seven '.repeat(50)));

  resizeBox({ ...BOX, height: 800 });

  expect(reportStatus.mock.calls.at(0)).toEqual([{ isTruncated: true }]);
  expect(reportStatus).toHaveBeenLastCalledWith({ isTruncated: false });
});

it('keeps struck text struck through', () => {
  renderFittedText([...createRuns('I am '), { text: 'fine', marks: ['strike'] }]);

  expect(screen.getByText('fine')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('aligns right-to-left text to the right', () => {
  renderFittedText(createRuns('שלום עולם'));

  expect(screen.root).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

it('ignores the text size of the device', () => {
  renderFittedText(createRuns('Yes'));

  expect(screen.root).toHaveProp('allowFontScaling', false);
});
