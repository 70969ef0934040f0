import type { HapticKind, Haptics } from '../src/core/platform/Haptics';

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: (kind) => playedKinds.push(kind) };
}
