import type { TextRun } from '../../src/models/RichText';

export interface CardSample {
  bodyRich: TextRun[];
  media?: 'photo' | 'portraitPhoto' | 'squope' | 'splitSquope' | 'voice' | 'missingPhoto';
}

function createBody(text: string): TextRun[] {
  return [{ text, marks: [] }];
}

const THIRTY_WORDS =
  'The ferry was late, so we sat on the harbor wall and shared the last orange. ' +
  'Nobody looked at a phone. I want to remember how slowly the light went. ';

const TYPICAL_BODY: TextRun[] = [
  { text: 'Walked up the ridge instead of answering email. I said I was fine. I was ', marks: [] },
  { text: 'not', marks: ['bold'] },
  { text: ', and then I was.', marks: [] },
];

/** The kinds of content that every card style must hold. */
export const CARD_SAMPLES = {
  typical: { bodyRich: TYPICAL_BODY, media: 'photo' },
  'no-photo': { bodyRich: TYPICAL_BODY },
  'three-words': { bodyRich: createBody('I said yes.') },
  'long-word': { bodyRich: createBody('Extraordinarily ordinary Sunday'), media: 'photo' },
  '3000-words': { bodyRich: createBody(THIRTY_WORDS.repeat(100)), media: 'photo' },
  portrait: { bodyRich: createBody(THIRTY_WORDS.repeat(2)), media: 'portraitPhoto' },
  marks: {
    bodyRich: [
      { text: 'I am ', marks: [] },
      { text: 'completely fine', marks: ['strike'] },
      { text: ' a little ', marks: [] },
      { text: 'tired', marks: ['italic'] },
      { text: ', but I ', marks: [] },
      { text: 'showed up', marks: ['bold'] },
      { text: ', and that ', marks: [] },
      { text: 'counts', marks: ['underline'] },
      { text: '. ', marks: [] },
      { text: 'Really.', marks: ['bold', 'italic', 'underline'] },
    ],
  },
  emoji: { bodyRich: createBody('First swim of the year 🌊🥶 then pancakes with the whole 👩‍👩‍👧 ❤️') },
  cjk: {
    bodyRich: createBody(
      '今日は山に登って、夕日が沈むまで何も考えずに座っていた。明日もきっと大丈夫。',
    ),
  },
  rtl: { bodyRich: createBody('مشيت اليوم إلى قمة التل وجلست حتى غابت الشمس. كان يوماً جميلاً.') },
  'photo-only': { bodyRich: [], media: 'photo' },
  'voice-only': { bodyRich: [], media: 'voice' },
  'squope-only': { bodyRich: [], media: 'squope' },
  'split-squope': { bodyRich: createBody('Both sides of it.'), media: 'splitSquope' },
  'missing-photo': { bodyRich: [], media: 'missingPhoto' },
} satisfies Record<string, CardSample>;
