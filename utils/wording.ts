import { format } from 'date-fns/format';
import { dayOf, daysBetween, instantOf } from './days';

export const count = (amount: number, noun: string, plural = `${noun}s`) =>
  `${amount} ${amount === 1 ? noun : plural}`;

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** "A, B and 3 more", for sentences that must stay short. */
export function textList(texts: readonly string[], most = 6) {
  const shown = texts.slice(0, most);
  const last = texts.length > most ? `${texts.length - most} more` : shown.pop();
  return shown.length > 0 ? `${shown.join(', ')} and ${last}` : (last ?? '');
}

export const nameList = (records: readonly { name: string }[], most?: number) =>
  textList(
    records.map(({ name }) => name),
    most,
  );

/** "14 Mar", with the year when it is not today's. */
export const dayText = (day: string, today: string) =>
  format(instantOf(day), day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

export const daySpanText = (from: string, to: string, today: string) =>
  [...new Set([from, to])].map((day) => dayText(day, today)).join(' – ');

export function relativeDayText(instant: number, today: string) {
  const days = daysBetween(today, dayOf(instant));
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days === -1) return 'yesterday';
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}

export const weekSpanText = (from: number, to: number) =>
  from === to ? `Week ${from}` : `Weeks ${from}–${to}`;

const LONG_START = 12;

/** A name cut before the first word that tells it from those that start alike. Short starts stay on. */
export function splitAtDifference(name: string, names: readonly string[]) {
  let cut = 0;
  for (const other of names) {
    if (other === name) continue;
    let same = 0;
    while (name[same] === other[same]) same++;
    cut = Math.max(cut, name.slice(0, same).lastIndexOf(' ') + 1);
  }
  return cut > LONG_START ? [name.slice(0, cut - 1), name.slice(cut)] : [name];
}
