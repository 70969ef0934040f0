/** A card looks the same in light and dark, so its colors do not come from the theme. */
export const CARD_COLORS = {
  paper: {
    background: '#F7EFE1',
    text: '#241E1A',
    accent: '#B23F1B',
    label: '#6C6258',
    rule: '#D9CBB4',
  },
  night: {
    text: '#F6F1FF',
    accent: '#FFE0AE',
    label: '#DCD4FA',
    wordmark: '#E3C6D6',
    star: '#FFFFFF',
  },
  bold: {
    text: '#1C0F08',
    emphasis: '#FFFFFF',
    accent: '#1C0F08',
    label: '#1C0F08',
    date: '#FFC46B',
  },
  polaroid: {
    background: '#CDBFAB',
    print: '#FFFDF9',
    text: '#241E1A',
    emphasis: '#463E7E',
    accent: '#B23F1B',
    label: '#4A4036',
    tape: '#F2B04EB3',
    shadow: '#3A2A1859',
  },
  /** The dark window of a Polaroid that shows artwork instead of a picture. */
  polaroidWindow: { accent: '#FFB27F', label: '#F6F1FF' },
} as const;
