/** Milliseconds since the Unix epoch. Serialized formats write it as an ISO 8601 string. */
export type Timestamp = number;

/** A local calendar date, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DayKey = string;

/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
