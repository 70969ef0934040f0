import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind, Haptics } from '../core/platform/Haptics';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createNativeHaptics(): Haptics {
  return { playHaptic: (kind) => trigger(FEEDBACK_TYPES[kind]) };
}
