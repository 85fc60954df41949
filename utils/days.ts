// A day is a calendar date, YYYY-MM-DD, with no time zone. Counting in UTC skips clock changes.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const pad = (value: number, width = 2) => String(value).padStart(width, '0');
const utcMidnight = (day: string) => Date.parse(`${day}T00:00:00Z`);

/** The local calendar day of an instant. */
export function dayOf(instant: number) {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The local time of an instant, as HH:MM. */
export function timeOf(instant: number) {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

export function instantOf(day: string, time = '00:00') {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes).getTime();
}

export const addDays = (day: string, days: number) =>
  new Date(utcMidnight(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const isDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(utcMidnight(text)) && addDays(text, 0) === text;
