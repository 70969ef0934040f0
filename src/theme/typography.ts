import type { TextStyle } from 'react-native';

import type { TextMark } from '../models/RichText';

/**
 * A face is selected by family, `fontWeight` and `fontStyle`. Given a PostScript name, iOS still
 * matches `fontStyle` within the family, so 'Newsreader-Italic' alone would render upright.
 */
export const fontFamilies = {
  serif: 'Newsreader',
  sans: 'Figtree',
  display: 'Anton',
  handwriting: 'Caveat',
} as const;

const serif = { fontFamily: fontFamilies.serif, fontWeight: '400' } as const;
const serifMedium = { fontFamily: fontFamilies.serif, fontWeight: '500' } as const;
const sans = { fontFamily: fontFamilies.sans, fontWeight: '400' } as const;
const sansSemiBold = { fontFamily: fontFamilies.sans, fontWeight: '600' } as const;

export const typography = {
  digits: { ...serifMedium, fontSize: 44, lineHeight: 46, fontVariant: ['tabular-nums'] },
  title: { ...serifMedium, fontSize: 34, lineHeight: 40, letterSpacing: -0.4 },
  sectionTitle: { ...serifMedium, fontSize: 22, lineHeight: 28 },
  quote: { ...serif, fontStyle: 'italic', fontSize: 22, lineHeight: 29 },
  entry: { ...serif, fontSize: 20, lineHeight: 30 },
  snippet: { ...serif, fontSize: 18, lineHeight: 25 },
  button: { ...sansSemiBold, fontSize: 17, lineHeight: 22 },
  body: { ...sans, fontSize: 16, lineHeight: 23 },
  bodyStrong: { ...sansSemiBold, fontSize: 16, lineHeight: 23 },
  label: { ...sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { ...sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...sansSemiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    ...sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Dynamic Type limits. Large styles grow less than body text, as the system's styles do. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  digits: 1.2,
  title: 1.4,
  sectionTitle: 1.7,
  quote: 1.7,
};

/** Returns the style of a run nested in a `Text`. An absent mark inherits the parent's style. */
export function getMarkStyle(marks: readonly TextMark[]): TextStyle {
  const isUnderlined = marks.includes('underline');
  const isStruck = marks.includes('strike');
  return {
    ...(marks.includes('bold') && { fontWeight: '700' }),
    ...(marks.includes('italic') && { fontStyle: 'italic' }),
    ...(isUnderlined && { textDecorationLine: 'underline' }),
    ...(isStruck && {
      textDecorationLine: isUnderlined ? 'underline line-through' : 'line-through',
    }),
  };
}
