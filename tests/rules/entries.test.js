import { weightText } from '@/rules/input/units';
import { amountsText, buildEntry } from '@/rules/watering/entries';
import { checkEntry, entryDraft } from '@/rules/watering/entryForm';
import { blankRound, checkRound, nextField, withAmounts } from '@/rules/watering/roundForm';
import { compareEntries } from '@/utils/order';
import { ENGLISH, entry, IMPERIAL, onDay, PLANT, typed } from './fixtures';
import { summaryOn, logOf, seen } from './plantLogs';

const { pots } = logOf([]);

describe('a log entry', () => {
  const check = (weight, water, more) =>
    checkEntry(
      {
        ...entryDraft(PLANT, undefined, ENGLISH),
        weight: typed(weight),
        water: typed(water),
        ...more,
      },
      pots,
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
    expect(checkEntry(draft, pots, IMPERIAL, onDay(1)).input).toMatchObject({
      amounts: { weightBeforeG: 850, waterMl: 300 },
      at: null,
    });
  });

  test.each([
    ['28.22', IMPERIAL, 800, 'Water now'],
    ['28.221', IMPERIAL, 800, 'Water soon'],
    ['793.8', ENGLISH, 793.7866475, 'Water now'],
    ['800.04', ENGLISH, 800, 'Water soon'],
  ])(
    'a weight of %s counts as the threshold only if that is shown so',
    (text, notation, dryThresholdG, word) => {
      const draft = { ...entryDraft(PLANT, undefined, notation), weight: typed(text) };
      const { amounts } = checkEntry(draft, logOf([], { dryThresholdG }).pots, notation, onDay(0));
      expect(seen([entry(0, amounts.weightBeforeG)], 0, { dryThresholdG }).word).toBe(word);
    },
  );

  test('a new pot can be saved with no amounts, unless a note would be lost', () => {
    expect(check('', '', { isNewPot: true }).input).toMatchObject({
      amounts: undefined,
      isNewPot: true,
      thresholdG: null,
    });
    expect(check('', '', { isNewPot: true, note: 'Clay' }).input).toBeUndefined();
  });

  test('a weighing alone does not change the last watering', () => {
    expect(summaryOn([entry(0, 850, 300), entry(2, 950)], 2).lastWatering.at).toBe(onDay(0));
    expect(summaryOn([entry(2, 950)], 2).lastWatering).toBeNull();
  });

  test('entries count by time, and within one instant the weighing comes before the water', () => {
    const sorted = [entry(0, null, 50), entry(1, 790), entry(1, 780, 10), entry(1, null, 400)];
    expect([...sorted].reverse().sort(compareEntries)).toEqual(sorted);
  });
});

describe('a watering round', () => {
  const plants = ['a', 'b', 'c'].map((id) => ({ ...PLANT, id }));
  const rows = (...changes) =>
    blankRound(plants).rows.map((row, index) => ({ ...row, ...changes[index] }));

  const check = (typedRows) => checkRound(typedRows, () => pots[0], ENGLISH);

  test('skips empty rows', () => {
    expect(check(rows())).toEqual({ inputs: [] });
    expect(check(rows({ water: typed('300') }, {}, { weight: typed('820') })).inputs).toMatchObject(
      [
        { plant: plants[0], amounts: { weightBeforeG: null, waterMl: 300 } },
        { plant: plants[2], amounts: { weightBeforeG: 820, waterMl: null } },
      ],
    );
  });

  test('saves nothing while any row has an error', () => {
    expect(check(rows({ water: typed('300') }, { water: typed('0') }))).toEqual({
      inputs: [],
      fault: { rowId: 'b', field: 'water', text: 'Basil: Enter 1 to 20,000 ml.' },
    });
    expect(check(rows({ water: typed('300'), threshold: typed('x') })).inputs).toEqual([]);
  });

  test('"next" passes over the weights of pots that are not weighed', () => {
    const weighed = [true, false, true, false];
    expect([0, 2].map((index) => nextField(weighed, 'weight', index))).toEqual([
      { column: 'weight', index: 2 },
      { column: 'water', index: 0 },
    ]);
  });

  test('the last amounts fill only empty fields, and keep their stored value', () => {
    const filled = withAmounts(rows({ water: typed('1') }), (at) => [100, 200][at], IMPERIAL);
    expect(filled.map(({ water }) => water)).toEqual([
      { text: '1' },
      { text: '6.76', stored: 200 },
      { text: '' },
    ]);
  });
});
