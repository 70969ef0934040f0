/** In canonical order: the marks of a normalized run are sorted by this array. */
export const TEXT_MARKS = ['bold', 'italic', 'underline', 'strike'] as const;

export type TextMark = (typeof TEXT_MARKS)[number];

/** A span of text with uniform marks. A line break is `\n` in `text`. */
export interface TextRun {
  text: string;
  marks: TextMark[];
}
