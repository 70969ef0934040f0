import type { DayKey, Timestamp } from './Time';

export const DEFAULT_LOCK_TIME_MINUTES = 1200;

/** The synced part of the settings, stored in SQLite. */
export interface LockTimeSettings {
  /** Minutes after midnight on the wall clock, 0..1439. 0 means the end of the day. */
  lockTimeMinutes: number;
  pendingLockTimeMinutes: number | null;
  /** First day that uses `pendingLockTimeMinutes`. */
  pendingDayKey: DayKey | null;
  /** Null for an onboarding choice, which any synced lock time replaces. */
  changedAt: Timestamp | null;
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const CARD_STYLES = ['paper', 'night', 'bold', 'polaroid'] as const;

export type CardStyle = (typeof CARD_STYLES)[number];

/** The settings that stay on this device, stored in the key-value store. */
export interface DeviceSettings {
  hasCompletedOnboarding: boolean;
  appearance: Appearance;
  faceIdEnabled: boolean;
  reminderOffsetMin: number | null;
  lastCardStyle: CardStyle;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  hasCompletedOnboarding: false,
  appearance: 'system',
  faceIdEnabled: false,
  reminderOffsetMin: null,
  lastCardStyle: 'paper',
};
