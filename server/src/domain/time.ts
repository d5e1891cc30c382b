/** A UTC time in the format of `Date.toISOString()`. Such strings sort chronologically. */
export type IsoTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function addMilliseconds(time: IsoTime, durationMs: number): IsoTime {
  return new Date(Date.parse(time) + durationMs).toISOString();
}
