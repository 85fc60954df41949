import { galleryLines, shrunkSize, timeTaken } from '@/rules/crops/photos';
import { onDay } from './fixtures';

const NOW = onDay(0);

test("a photo's date is the camera's local time", () => {
  expect(timeTaken('2026:03:14 09:30:15', NOW)).toBe(new Date(2026, 2, 14, 9, 30, 15).getTime());
});

test.each([
  undefined,
  null,
  42,
  '',
  '0000:00:00 00:00:00',
  '2026:02:30 09:30:00',
  '2026:03:14 99:99:00',
  '2030:01:01 00:00:00',
])('a photo dated %j counts as taken now', (date) => {
  expect(timeTaken(date, NOW)).toBe(NOW);
});

test("a photo's week follows its date and the crop's present start date", () => {
  const photos = [-9, -1, 0, 1, 2, 6, 7].map((day) => ({ day, takenAt: onDay(day) }));
  const lines = (startDate) =>
    galleryLines(photos, startDate).map((line) => [
      line.title,
      ...line.photos.map(({ day }) => day),
    ]);
  expect(lines('2026-06-01')).toEqual([
    ['Week 2', 7],
    ['Week 1', 0, 1, 2],
    [null, 6],
    ['Before the crop started', -9, -1],
  ]);
  expect(lines('2026-05-20')).toEqual([
    ['Week 3', 2, 6, 7],
    ['Week 2', -1, 0, 1],
    ['Week 1', -9],
  ]);
  expect(galleryLines([], '2026-06-01')).toEqual([]);
});

test.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
  [2000, 1500, null],
])('a photo of %d by %d is resized to %j', (width, height, size) => {
  expect(shrunkSize({ width, height })).toEqual(size);
});
