import { DAY_MS } from './days';

// Hermes keeps the zone's offset for 32 spans of time, and joins those within 19 days of each other.
const DAYS_TO_ASK = 40;
const DAYS_APART = 45;
const DAYS_AHEAD = 2 * 365;

let turn = 0;

/**
 * Hermes notices that the phone has changed its time zone only when it is asked about a day that it
 * has not kept (DateCache.cpp). So this asks about a far one, and each time another.
 */
export function refreshTimeZone(now: number) {
  turn = (turn + 1) % DAYS_TO_ASK;
  new Date(now + (DAYS_AHEAD + turn * DAYS_APART) * DAY_MS).getHours();
}
