import { readWeight } from '@/rules/input/fields';
import { weightText } from '@/rules/input/units';
import { amountsText, buildEntry } from '@/rules/watering/entries';
import {
  doubtAbout,
  entriesBefore,
  outlookAfter,
  refillAmount,
} from '@/rules/watering/entryAdvice';
import { checkEntry, entryDraft } from '@/rules/watering/entryForm';
import { blankRound, checkRound, withLastAmounts } from '@/rules/watering/roundForm';
import { readPot } from '@/rules/watering/status';
import { compareEntries } from '@/utils/order';
import { ENGLISH, entry, IMPERIAL, onDay, PLANT, STEADY, typed } from './fixtures';

describe('a log entry', () => {
  const check = (weight, water, more) =>
    checkEntry(
      {
        ...entryDraft(PLANT, undefined, ENGLISH),
        weight: typed(weight),
        water: typed(water),
        ...more,
      },
      ENGLISH,
      onDay(0),
    );
  const saved = (weight, water) =>
    buildEntry('e', PLANT, onDay(0), check(weight, water).input.amounts);

  test.each([
    ['850', '300', [850, 300, 1150], '850 g + 300 ml'],
    ['850.1', '0001.2', [850.1, 1.2, 851.3], '850.1 g + 1.2 ml'],
    ['820', '', [820, null, null], '820 g'],
    [' ', '300', [null, 300, null], '300 ml'],
  ])('of weight %j and water %j', (weight, water, amounts, text) => {
    const logged = saved(weight, water);
    expect([logged.weightBeforeG, logged.waterMl, logged.weightAfterG]).toEqual(amounts);
    expect(amountsText(logged, ENGLISH)).toBe(text);
  });

  test.each(['850,5', '850.5'])('%s g and 300 ml make 1,150.5 g', (weight) => {
    expect(weightText(saved(weight, '300').weightAfterG, ENGLISH)).toBe('1,150.5 g');
  });

  test('a typed 0 is an error', () => {
    expect(check('850', '0')).toMatchObject({
      input: undefined,
      fields: { waterMl: { error: 'Enter 1 to 20,000 ml.' } },
    });
  });

  test('two empty fields cannot be saved', () => {
    expect(check('', ' ')).toMatchObject({ input: undefined, isEmpty: true });
  });

  test.each(['-5', '1e3', '12abc', '.'])('%j in any number field blocks saving', (text) => {
    const forms = [
      check(text, '300'),
      check('850', text),
      check('850', '300', { threshold: typed(text) }),
    ];
    expect(forms.map(({ input }) => input)).toEqual([undefined, undefined, undefined]);
  });

  test('a future date or an overlong note blocks saving', () => {
    expect(
      check('850', '', { moment: { day: '2026-06-02', time: '09:00' } }).input,
    ).toBeUndefined();
    expect(check('850', '', { note: 'a'.repeat(1001) }).input).toBeUndefined();
  });

  test('reopened in other units and left alone, it is saved unchanged', () => {
    const draft = entryDraft(PLANT, entry(0, 850, 300), IMPERIAL);
    expect([draft.weight.text, draft.water.text]).toEqual(['29.98', '10.14']);
    expect(checkEntry(draft, IMPERIAL, onDay(1)).input).toMatchObject({
      amounts: { weightBeforeG: 850, waterMl: 300 },
      thresholdG: 800,
      at: null,
    });
  });

  test('a weighing alone does not change the last watering', () => {
    expect(readPot([entry(0, 850, 300), entry(2, 950)], 800).lastWatering.at).toBe(onDay(0));
    expect(readPot([entry(2, 950)], 800).lastWatering).toBeNull();
  });

  test('entries count by time, and within one instant the weighing comes before the water', () => {
    const sorted = [entry(0, null, 50), entry(1, 790), entry(1, 780, 10), entry(1, null, 400)];
    expect([...sorted].reverse().sort(compareEntries)).toEqual(sorted);
  });
});

describe('advice while typing', () => {
  test.each([
    [STEADY, 870, 280],
    [STEADY, 1149.9, null],
    [STEADY, 1200, null],
    [[entry(0, 850.1, 300)], 1100, 50.1],
    [[entry(0, 790), entry(0.01, null, 400)], 800, 390],
    [[entry(0, 850, 300), entry(1, 1000)], 900, 250],
    [[entry(0, 850, 300), entry(3, null, 300), entry(6, null, 300)], 900, 250],
    [[entry(0, 50_000, 300)], 900, null],
    [[entry(0, 1000)], 900, null],
    [[entry(0, null, 300)], 900, null],
    [[], 900, null],
  ])('refill case %#', (earlier, weightG, ml) => {
    expect(refillAmount(earlier, weightG)).toBe(ml);
  });

  test.each([
    [424, { kind: 'light', comparedG: 850 }],
    [425, null],
    [1437.5, null],
    [1438, { kind: 'heavy', comparedG: 1150 }],
  ])('after 850 g + 300 ml, the doubt about %d g is %j', (weightG, doubt) => {
    expect(doubtAbout(STEADY, weightG)).toEqual(doubt);
  });

  test('exactly half and exactly a quarter more are not doubted in ounces either', () => {
    const grams = (ounces) => readWeight(typed(String(ounces)), IMPERIAL).value;
    const doubted = Array.from({ length: 1000 }, (_, index) => index + 1).filter((ounces) =>
      [0.5, 1.25].some((factor) => doubtAbout([entry(0, grams(ounces))], grams(ounces * factor))),
    );
    expect(doubted).toEqual([]);
  });

  test('a first weight is never doubted, and a repotted plant only once', () => {
    expect(doubtAbout([entry(0, null, 300)], 5)).toBeNull();
    expect(doubtAbout([...STEADY, entry(10, 2000)], 1900)).toBeNull();
  });

  test('a back-dated or edited entry is compared with the ones before it', () => {
    expect(entriesBefore(STEADY, undefined)).toBe(STEADY);
    expect(entriesBefore(STEADY, onDay(4))).toEqual(STEADY.slice(0, 2));
    expect(entriesBefore(STEADY, onDay(6), STEADY[2].id)).toEqual(STEADY.slice(0, 2));
  });

  test('the preview is what the plant will show once the entry is saved', () => {
    expect(outlookAfter([], entry(0, 820, 300), 800)).toMatchObject({
      estimateG: 1120,
      status: 'ok',
    });
    expect(outlookAfter(STEADY, entry(11, null, 100), 800).estimateG).toBe(1050);
    expect(outlookAfter([entry(0, null, 400)], entry(0, 780, 10), 800).estimateG).toBe(1180);
  });
});

describe('a watering round', () => {
  const plants = ['a', 'b', 'c'].map((id) => ({ ...PLANT, id }));
  const rows = (...changes) =>
    blankRound(plants, ENGLISH).rows.map((row, index) => ({ ...row, ...changes[index] }));

  test('skips empty rows', () => {
    expect(checkRound(rows(), ENGLISH)).toEqual([]);
    expect(
      checkRound(rows({ water: typed('300') }, {}, { weight: typed('820') }), ENGLISH),
    ).toEqual([
      { plant: plants[0], thresholdG: 800, amounts: { weightBeforeG: null, waterMl: 300 } },
      { plant: plants[2], thresholdG: 800, amounts: { weightBeforeG: 820, waterMl: null } },
    ]);
  });

  test('saves nothing while any row has an error', () => {
    expect(
      checkRound(rows({ water: typed('300') }, { water: typed('0') }), ENGLISH),
    ).toBeUndefined();
    expect(
      checkRound(rows({ water: typed('300'), threshold: typed('x') }), ENGLISH),
    ).toBeUndefined();
  });

  test('the last amounts fill only empty fields, and keep their stored value', () => {
    const filled = withLastAmounts(rows({ water: typed('1') }), [100, 200, null], IMPERIAL);
    expect(filled.map(({ water }) => water)).toEqual([
      { text: '1' },
      { text: '6.76', stored: 200 },
      { text: '' },
    ]);
  });
});
