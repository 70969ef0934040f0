import type { ColorRole } from '../theme';

export type Tone = 'editable' | 'locked' | 'neutral' | 'error';

export const TONE_COLORS: Record<Tone, { fill: ColorRole; content: ColorRole }> = {
  editable: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  locked: { fill: 'secondaryContainer', content: 'onSecondaryContainer' },
  neutral: { fill: 'surfaceVariant', content: 'onSurface' },
  error: { fill: 'errorContainer', content: 'onErrorContainer' },
};
