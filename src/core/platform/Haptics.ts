export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
