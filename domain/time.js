export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Times are ISO 8601 strings in UTC, which sort and compare as text.
export const timeNow = () => new Date(Date.now()).toISOString();

export const timeAfter = (time, ms) => new Date(Date.parse(time) + ms).toISOString();

export const secondsBetween = (start, end) => Math.round((Date.parse(end) - Date.parse(start)) / 1000);
