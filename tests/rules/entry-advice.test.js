import { readWeight } from '@/rules/input/fields';
import { doubtsAbout, doubtThreshold } from '@/rules/watering/doubts';
import {
  flushText,
  summaryBefore,
  judgeEntry,
  lastAmount,
  refillAmount,
} from '@/rules/watering/entryAdvice';
import { summaryWith } from '@/rules/watering/logSummary';
import { ENGLISH, entry, flush, IMPERIAL, onDay, STEADY, typed } from './fixtures';
import { summaryOn, logOf, MINUTE, onDays } from './plantLogs';

const NEW_POT = { dryThresholdG: 400, left: [[12, 800]] };

test.each([
  [STEADY, 870, 280],
  [STEADY, 1149.9, null],
  [[entry(0, 850.1, 300)], 1100, 50.1],
  [[entry(0, 790), entry(0.01, null, 400)], 800, 390],
  [[...STEADY, entry(9.5, 1100), entry(12, null, 300)], 850, 300],
  [[...STEADY, entry(12, 850, 3000)], 850, 300],
  [[entry(0, 50_000, 300)], 900, null],
  [[entry(0, 1000)], 900, null],
  [[entry(0, null, 300)], 900, null],
  [STEADY, 450, null, NEW_POT],
])('refill case %#', (...[entries, weightG, ml, fields]) => {
  expect(refillAmount(summaryOn(entries, 15, fields), weightG)).toBe(ml);
});

describe('the last amount', () => {
  const lastOn = (entries, day, fields) => lastAmount(summaryOn(entries, day, fields), onDay(day));

  test('is never a flush, and outlasts a pot', () => {
    expect(lastOn([...STEADY, entry(12, 850, 3000)], 12)).toBe(300);
    expect(lastOn(STEADY, 15, NEW_POT)).toBe(300);
    expect(lastOn([entry(0, 900)], 1)).toBeNull();
  });

  test('is one pour while the visit lasts, and all of its pours afterwards', () => {
    const pours = [entry(0, null, 300), entry(MINUTE, null, 50), entry(2 * MINUTE, 1200)];
    expect([0.05, 3].map((day) => lastOn(pours, day))).toEqual([50, 350]);
  });
});

describe('a hint', () => {
  const hints = (earlier, weightG, waterMl, fields) =>
    hintsOn(summaryOn(earlier, 12, fields), entry(12, weightG, waterMl));
  function hintsOn(earlier, logged) {
    const after = summaryWith(earlier, logged);
    const doubts = doubtsAbout(earlier, logged, after, ENGLISH).map(({ text }) => text);
    return [...doubts, flushText(after)].filter(Boolean).join(' ');
  }

  test.each([
    [399, null, 'Check this number: it was 850 g.'],
    [425, null, ''],
    [1437.5, null, ''],
    [1438, null, 'Typo, or repotted? Far above 1,150 g.'],
    [850, 450, ''],
    [450, 650, ''],
    [850, 3000, 'Typo, or a flush? Far more than usual, so it counts as a flush.'],
    [null, 451, 'Typo, or a flush? Far more than usual, so it counts as a flush.'],
  ])('on a steady pot, for %j g and %j ml, is %j', (weightG, waterMl, text) => {
    expect(hints(STEADY, weightG, waterMl)).toBe(text);
  });

  test('doubts water of over twice the pot’s weight from the first entry on', () => {
    expect(hints([], 850, 1700)).toBe('');
    expect(hints([], 850, 1701)).toContain('over twice the pot’s weight');
    expect(hints([entry(0, 850)], null, 1701)).toContain('over twice the pot’s weight');
  });

  test('spares exactly half and exactly a quarter more, in ounces too', () => {
    const grams = (ounces) => readWeight(typed(String(ounces)), IMPERIAL).value;
    const doubted = Array.from({ length: 1000 }, (_, index) => index + 1).filter((ounces) =>
      [0.5, 1.25].some((factor) =>
        hints([entry(0, grams(ounces))], grams(ounces * factor), null, { dryThresholdG: null }),
      ),
    );
    expect(doubted).toEqual([]);
  });

  test('spares the first weight of any pot, and the right weight after a mistyped one', () => {
    expect(hints([entry(0, null, 300)], 5, null, { dryThresholdG: null })).toBe('');
    expect(hints(STEADY, 390, null, NEW_POT)).toBe('');
    expect(hints([flush(11, 850, 3000)], 1300)).toBe('');
    expect(hints([...STEADY, entry(10, 8500)], 850)).toBe('');
  });

  test('doubts a threshold under half or over twice the last reading', () => {
    expect(hints([], 850, null, { dryThresholdG: 80 })).toBe('Typo? The dry threshold is 80 g.');
    expect([424, 425, 1700, 1701].map((grams) => doubtThreshold(grams, 850, ENGLISH))).toEqual([
      'Check this threshold: it is under half the last reading, 850 g.',
      null,
      null,
      'Check this threshold: it is over twice the last reading, 850 g.',
    ]);
  });
});

test('a back-dated or edited entry follows the ones before it, in the pot that its form describes', () => {
  const present = summaryOn(STEADY, 12);
  expect(summaryBefore(present, onDay(4)).lastWatering).toBe(STEADY[1]);
  expect(summaryBefore(present, onDay(6), undefined, STEADY[2]).lastWatering).toBe(STEADY[1]);
  expect(summaryBefore(present, onDay(12), { thresholdG: 400, isNewPot: true })).toEqual(
    summaryOn(STEADY, 12, NEW_POT),
  );
});

test('a stored reading has the status that the icon had, by the pot of its time', () => {
  const statuses = (log) => log.entries.map((logged) => judgeEntry(log, logged).dryness);
  const repotted = [entry(0, 820, 300), entry(3, null, 300), entry(12, 820)];
  expect(statuses(logOf(repotted, NEW_POT))).toEqual(['soon', 'unknown', 'ok']);
  const heavy = [...onDays([0, 7], 5000, 700), entry(8, 5600)];
  expect(statuses(logOf(heavy, { dryThresholdG: 5000 }))).toEqual(['now', 'now', 'ok']);
});
