/** An opaque native view that keeps journal content out of the app switcher's snapshot. */
export interface PrivacyCover {
  /** While enabled, the cover appears whenever the app leaves 'active'. */
  setEnabled(isEnabled: boolean): void;
  /** Has no effect unless the app is 'active'. */
  hideCover(): void;
}
