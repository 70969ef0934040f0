import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including sleep. */
  getMonotonicTime(): number;
  /** An IANA time zone identifier. */
  getTimeZone(): string;
  /** 1 is Sunday and 7 is Saturday. */
  getFirstWeekday(): number;
  /** The region's Unicode date pattern for a day and a month, for example `d MMMM`. */
  getDayMonthPattern(): string;
  /** Whether the hardware has Touch ID, enrolled or not. */
  hasTouchId(): boolean;
  getAppVersion(): string;
  getBuildNumber(): string;
  /** While enabled, the cover appears whenever the app resigns active. */
  setPrivacyCoverEnabled(isEnabled: boolean): void;
  /** Has no effect unless the app is active. */
  hidePrivacyCover(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InksetDevice');
