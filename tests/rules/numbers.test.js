import * as fc from 'fast-check';
import {
  readCanIn,
  readDose,
  readNutrientAmount,
  readPercent,
  readPhaseDays,
  readWater,
  readWeek,
  readWeight,
} from '@/rules/input/fields';
import { numberText } from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import { numberDraft, quantityDraft, waterText, weightText } from '@/rules/input/units';
import { amountText } from '@/rules/plans/amounts';
import { doseText } from '@/rules/plans/doseUnits';
import { amountFor } from '@/rules/plans/dosing';
import { ENGLISH, FRENCH, GERMAN, IMPERIAL, SEEDED, typed } from './fixtures';

const DEVICES = [ENGLISH, GERMAN, FRENCH];

describe('typed numbers', () => {
  test.each([
    ['850,5', 850.5],
    ['850.5', 850.5],
    ['1 150', 1150],
    ['1\u00a0150', 1150],
    ['1\u202f150,5', 1150.5],
    ['  300\n', 300],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['.125', 0.125],
    [',125', 0.125],
    ['1,15', 1.15],
    ['1,1500', 1.15],
    ['850.', 850],
    ['007', 7],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['2 1/4', 2.25],
    ['٨٥٠٫٥', 850.5],
    ['８５０．５', 850.5],
    ['\u200f850\u200e', 850],
  ])('%j is %d on any device', (text, value) => {
    for (const device of DEVICES) expect(parseNumber(text, device)).toEqual({ value });
  });

  test.each([
    ['1,150', 1150, 1.15],
    ['1.150', 1.15, 1150],
  ])('%j is %d on an English device and %d on a German one', (text, english, german) => {
    expect(parseNumber(text, ENGLISH)).toEqual({ value: english });
    expect(parseNumber(text, GERMAN)).toEqual({ value: german });
  });

  test("the field's own unit may follow, and no other", () => {
    expect(readWeight(typed('850.5 g'), ENGLISH)).toEqual({ value: 850.5 });
    expect(readWater(typed('300mL'), ENGLISH)).toEqual({ value: 300 });
    expect(readWater(typed('10 fl. oz'), IMPERIAL)).toEqual({ value: 295.735295625 });
    expect(readDose(typed('½ tsp'), ENGLISH, 'tsp/gal')).toEqual({ value: 0.5 });
    expect(readWeight(typed('1.2 kg'), ENGLISH).error).toBe(
      'Enter a number in g, with no other letters or signs.',
    );
    expect(readDose(typed('5 ml/gal'), ENGLISH, 'ml/L').error).toBe(
      'Enter a number in ml/L, with no other letters or signs.',
    );
  });

  test('a limit applies to the stored value, and is worded in the typed unit', () => {
    const teaspoons = (text) => readNutrientAmount(typed(text), ENGLISH, 'tsp', 4.92892159375);
    expect(teaspoons('2')).toEqual({ value: 9.8578431875 });
    expect(teaspoons('1015').error).toBe('Enter more than 0 and at most 1,014.');
  });

  test('groups and a decimal mark go together', () => {
    expect(parseNumber('1,150.5', ENGLISH)).toEqual({ value: 1150.5 });
    expect(parseNumber('1.150,5', GERMAN)).toEqual({ value: 1150.5 });
  });

  test('a mark that the device has no reading for is not guessed', () => {
    expect(parseNumber('1.150', FRENCH).error).toBe('Type 1150 or 1,150, whichever you mean.');
  });

  test.each([
    ['-5', 'The number cannot be negative.'],
    ['−5', 'The number cannot be negative.'],
    ...['1e3', '12abc', '300 ml', '0x10', 'Infinity', '+5'].map((text) => [
      text,
      'Use digits only, with no letters or signs.',
    ]),
    ...['1 5', '85 0', '1234 567', '0 125', '1, 5'].map((text) => [
      text,
      'A space can only stand between groups of three digits.',
    ]),
    ...['1/0', '11/2', '1/2/3', '0.5/2'].map((text) => [text, 'Write a fraction as 1/2 or 1 1/2.']),
    ['.', 'Enter a number.'],
    ['', 'Enter a number.'],
    ['1.2.3', 'Use one decimal mark at most.'],
    ['1,,5', 'Use one decimal mark at most.'],
    ['9'.repeat(25), 'That is too long for a number.'],
  ])('%j gets a message that names the cause', (text, error) => {
    for (const device of DEVICES) expect(parseNumber(text, device)).toEqual({ error });
  });

  test('any text gives a finite number or a message', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0019.,., -e') });
    fc.assert(
      fc.property(text, fc.constantFrom(...DEVICES), (input, device) => {
        const { value, error } = parseNumber(input, device);
        expect(Number.isFinite(value)).toBe(error === undefined);
      }),
      SEEDED,
    );
  });
});

describe('limits', () => {
  // prettier-ignore
  test.each([
    ['water', readWater, ENGLISH, ['1', '20000'], ['0', '0.9', '20000.1'], 'Enter 1 to 20,000 ml.'],
    ['weight', readWeight, GERMAN, ['1', '200.000'], ['0', '200001'], 'Enter 1 to 200.000 g.'],
    ['fl oz', readWater, IMPERIAL, ['0.04', '676.28'], ['0.03', '676.29'], 'Enter 0.04 to 676.28 fl oz.'],
    ['oz', readWeight, IMPERIAL, ['0.04', '7,054.79'], ['0.03', '7054.8'], 'Enter 0.04 to 7,054.79 oz.'],
    ['a can', readCanIn('litres'), ENGLISH, ['0.001', '1000'], ['0', '1001'], 'Enter 0.001 to 1,000 L.'],
    ['a dose', readDose, ENGLISH, ['0,125', '1000'], ['0', '1000.1'], 'Enter more than 0 and at most 1,000.'],
    ['a percentage', readPercent, ENGLISH, ['0.5', '1000'], ['0', '1001'], 'Enter more than 0 and at most 1,000.'],
    ['a feeding', readNutrientAmount, ENGLISH, ['.001', '5000'], ['0', '5001'], 'Enter more than 0 and at most 5,000.'],
    ['a week', readWeek, ENGLISH, ['1', '1043'], ['0', '1.5', '1044'], 'Enter a whole number from 1 to 1,043.'],
    ['a phase', readPhaseDays, ENGLISH, ['1', '365'], ['0', '1,5', '366'], 'Enter a whole number from 1 to 365.'],
  ])('of %s', (_, read, notation, accepted, refused, error) => {
    for (const text of accepted) expect(read(typed(text), notation).value).toBeGreaterThan(0);
    for (const text of refused) expect(read(typed(text), notation)).toEqual({ error });
    expect(read(typed('1'.repeat(1e6)), notation).error).toBe('That is too long for a number.');
  });
});

describe('units', () => {
  test('10 fl oz is stored in millilitres and reopens as 10', () => {
    expect(readWater(typed('10'), IMPERIAL)).toEqual({ value: 295.735295625 });
    expect(quantityDraft(295.735295625, 'water', IMPERIAL).text).toBe('10');
    expect(waterText(295.735295625, ENGLISH)).toBe('295.7 ml');
  });

  test('an ounce is stored in grams', () => {
    expect(readWeight(typed('1'), IMPERIAL)).toEqual({ value: 28.349523125 });
  });

  test('doses stay in ml or g per litre', () => {
    expect(readDose(typed('2'), IMPERIAL)).toEqual({ value: 2 });
    expect(doseText({ dosePerL: 0.125, unit: 'g' }, IMPERIAL)).toBe('0.125 g/L');
  });

  const notation = fc
    .record({ marks: fc.constantFrom(...DEVICES), units: fc.constantFrom('metric', 'imperial') })
    .map(({ marks, units }) => ({ ...marks, units }));
  const field = fc.constantFrom(['weight', readWeight], ['water', readWater]);

  test('what was typed reopens as typed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 67_600 }),
        field,
        notation,
        (hundredths, [quantity, read], used) => {
          const text = String(hundredths / 100).replace('.', used.decimal);
          expect(quantityDraft(read(typed(text), used).value, quantity, used).text).toBe(text);
        },
      ),
      SEEDED,
    );
  });

  test('a field that was not touched is saved unchanged', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 1, max: 20_000, noNaN: true }),
        field,
        notation,
        (value, [quantity, read], used) => {
          expect(read(quantityDraft(value, quantity, used), used)).toEqual({ value });
          expect(readDose(numberDraft(value / 30, used), used)).toEqual({ value: value / 30 });
        },
      ),
      SEEDED,
    );
  });

  test('a number that is shown can be typed back', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 200_000_000 }), notation, (thousandths, used) => {
        const value = thousandths / 1000;
        expect(parseNumber(numberText(value, used), used)).toEqual({ value });
      }),
      SEEDED,
    );
  });
});

describe('shown numbers', () => {
  test.each([
    [1.1, 3000, 3.3, '3.3 ml'],
    [0.15, 300, 0.045, '0.045 ml (1 drop)'],
    [0.001, 10, 0.00001, '0.00001 ml (under a drop)'],
  ])('%d ml/L for %d ml is %d', (dose, waterMl, amount, text) => {
    expect(amountFor(dose, waterMl)).toBe(amount);
    expect(amountText(amount, { unit: 'ml' }, ENGLISH)).toBe(text);
  });

  test('follow the device', () => {
    expect(DEVICES.map((device) => weightText(1150.5, device))).toEqual([
      '1,150.5 g',
      '1.150,5 g',
      '1\u202f150,5 g',
    ]);
    expect(weightText(1000, ENGLISH)).toBe('1,000 g');
  });
});
