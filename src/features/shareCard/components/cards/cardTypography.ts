import type { TextStyle } from 'react-native';

import { getTextAmount, isLatinText, type TextAmount } from '../../../../core/cards/cardText';
import type { FontSizeRange } from '../../../../core/cards/textFit';
import type { TextMark, TextRun } from '../../../../models/RichText';
import type { CardStyle } from '../../../../models/Settings';
import { fontFamilies } from '../../../../theme';
import { CARD_COLORS } from './cardColors';

export interface CardTypeface {
  base: TextStyle;
  lineHeightRatio: number;
  /** Replace a face that the font lacks. iOS synthesizes neither bold nor italic. */
  markOverrides?: Partial<Record<TextMark, TextStyle>>;
}

const { paper, night, bold, polaroid } = CARD_COLORS;
const BOLD_STRIKE = { textDecorationColor: bold.emphasis };

const LATIN_TYPEFACES: Record<CardStyle, CardTypeface> = {
  paper: { base: { fontFamily: fontFamilies.serif, color: paper.text }, lineHeightRatio: 1.3 },
  night: {
    base: {
      fontFamily: fontFamilies.serif,
      fontStyle: 'italic',
      textAlign: 'center',
      color: night.text,
    },
    lineHeightRatio: 1.32,
    // Emphasis within italic text is set upright.
    markOverrides: { italic: { fontStyle: 'normal' } },
  },
  bold: {
    base: { fontFamily: fontFamilies.display, textTransform: 'uppercase', color: bold.text },
    lineHeightRatio: 1.14,
    markOverrides: {
      bold: { fontWeight: '400', color: bold.emphasis },
      italic: { fontFamily: fontFamilies.serif, fontWeight: '700', textTransform: 'none' },
      strike: BOLD_STRIKE,
    },
  },
  polaroid: {
    base: { fontFamily: fontFamilies.handwriting, fontWeight: '500', color: polaroid.text },
    lineHeightRatio: 1.14,
    markOverrides: { italic: { fontStyle: 'normal', color: polaroid.emphasis } },
  },
};

/** System fonts draw the other scripts. They have no italics and need taller lines. */
const NON_LATIN_TYPEFACES: Record<CardStyle, CardTypeface> = {
  paper: {
    ...LATIN_TYPEFACES.paper,
    lineHeightRatio: 1.55,
    markOverrides: { italic: { fontStyle: 'normal', color: paper.accent } },
  },
  night: {
    base: { ...LATIN_TYPEFACES.night.base, fontStyle: 'normal' },
    lineHeightRatio: 1.55,
    markOverrides: { italic: { fontStyle: 'normal', color: night.accent } },
  },
  bold: {
    base: { fontFamily: fontFamilies.sans, fontWeight: '600', color: bold.text },
    lineHeightRatio: 1.4,
    markOverrides: {
      bold: { color: bold.emphasis },
      italic: { fontStyle: 'normal', fontWeight: '400' },
      strike: BOLD_STRIKE,
    },
  },
  polaroid: { ...LATIN_TYPEFACES.polaroid, lineHeightRatio: 1.5 },
};

/** The minimum size, and the maximum size for each amount of text. */
const FONT_SIZES: Record<CardStyle, Record<'min' | Exclude<TextAmount, 'none'>, number>> = {
  paper: { min: 23, short: 84, medium: 50, long: 38 },
  night: { min: 24, short: 76, medium: 44, long: 34 },
  bold: { min: 30, short: 150, medium: 76, long: 56 },
  polaroid: { min: 26, short: 92, medium: 54, long: 42 },
};

export function getTypeface(cardStyle: CardStyle, runs: TextRun[]): CardTypeface {
  return (isLatinText(runs) ? LATIN_TYPEFACES : NON_LATIN_TYPEFACES)[cardStyle];
}

export function getFontSizeRange(cardStyle: CardStyle, runs: TextRun[]): FontSizeRange {
  const fontSizes = FONT_SIZES[cardStyle];
  const textAmount = getTextAmount(runs);
  return { min: fontSizes.min, max: fontSizes[textAmount === 'none' ? 'short' : textAmount] };
}

export function getLineHeight(typeface: CardTypeface, fontSize: number): number {
  return Math.round(fontSize * typeface.lineHeightRatio);
}
