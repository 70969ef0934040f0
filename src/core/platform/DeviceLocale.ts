export interface RegionalFormat {
  uses24HourClock: boolean;
  /** True for "10 January", false for "January 10". */
  isDayBeforeMonth: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DeviceLocale {
  getRegionalFormat(): RegionalFormat;
}
