import type { Checked } from '@/rules/input/checked';
import { readDay } from '@/rules/input/fields';
import type { Photo } from '@/types/records';
import { isTime } from '@/types/shape';
import { dayOf, instantOf, timeOf } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { weekOn } from './phases';

const LONG_SIDE_PX = 2000;

/** The side to resize, or null for a photo that is small enough. */
export function shrunkSize({ width, height }: { width: number; height: number }) {
  if (Math.max(width, height) <= LONG_SIDE_PX) return null;
  return width >= height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX };
}

/** Reads EXIF's "2026:03:14 09:30:00", a local time. Cameras with no clock write zeros. */
export function timeTaken(exifDate: unknown, now: number) {
  const match = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d):(\d\d)/.exec(String(exifDate));
  const day = match && readDay(match.slice(1, 4).join('-')).value;
  if (!day || !isTime(match[4]!)) return now;
  return Math.min(instantOf(day, match[4]) + Number(match[5]) * 1000, now);
}

/** The photo's time of day, on the day that the grower picked. */
export function readPhotoDay(picked: string, photo: Photo, now: number): Checked<number> {
  const day = readDay(picked);
  if (day.error !== undefined) return day;
  if (day.value > dayOf(now)) return { error: 'A photo cannot be from the future.' };
  return { value: Math.min(instantOf(day.value, timeOf(photo.takenAt)), now) };
}

export const PHOTOS_PER_LINE = 3;

/** The gallery's lines, newest week first. The first line of a week carries its title. */
export function galleryLines(photos: readonly Photo[], startDate: string) {
  const weekOf = (photo: Photo) => Math.max(weekOn(startDate, dayOf(photo.takenAt)), 0);
  return [...groupBy(photos, weekOf)].reverse().flatMap(([week, taken]) =>
    Array.from({ length: Math.ceil(taken.length / PHOTOS_PER_LINE) }, (_, line) => ({
      title: line > 0 ? null : week > 0 ? `Week ${week}` : 'Before the crop started',
      photos: taken.slice(line * PHOTOS_PER_LINE, (line + 1) * PHOTOS_PER_LINE),
    })),
  );
}
