// What the preview starts from, and what the grower can settle in it.
import { DOWN } from '@/rules/plans/pastedChart/orientation';
import { GERMAN } from '../fixtures';
import { brief, lines, paste } from './support';

describe('the worked cases', () => {
  test('a footnote in another volume is asked about', () => {
    const text = lines('ml/L,Week 1', 'Grow,2', 'Roots*,5', '* = per 10 L');
    expect(paste(text).asked).toMatchObject({ quotes: ['ml/L', '* = per 10 L'] });
    expect(brief(text, { answer: 'ml/L' })).toBe('Choose the unit of Roots.');
    expect(brief(text, { answer: 'ml/L', units: { Roots: 'ml/10 L' } })).toEqual({
      Grow: '1: 2 ml/L',
      Roots: '1: 0.5 ml/L',
    });
  });

  test.each([
    [['ml/L', 'Product,Week 1', 'Grow,2', 'Additives (ml/10 L)', 'Roots,5', 'Boost,10']],
    [['ml/L', ',,Additives (ml/10 L),', 'Week,Grow,Roots,Boost', '1,2,5,10']],
    [['ml/L', ',,ml/10 L,', 'Week,Grow,Roots,Boost', '1,2,5,10']],
  ])('so is a heading in another volume: %j', (rows) => {
    const { asked } = paste(lines(...rows));
    expect(asked.quotes).toHaveLength(2);
    expect(asked.answers).toEqual(expect.arrayContaining(['ml/L', 'ml/10 L']));
  });

  test.each([
    [['ml/L', 'Product,Week 1', 'Roots (10 L),10'], { Roots: '1: 1 ml/L' }],
    [['g per 1,500 L', 'Product\tWeek 1', 'Base\t600'], { Base: '1: 0.4 g/L' }],
    [
      ['Terra feed chart ml/10 L', 'Product,Week 1', 'Terra Grow,20', 'Root tonic,40'],
      { 'Terra Grow': '1: 2 ml/L', 'Root tonic': '1: 4 ml/L' },
    ],
    [
      ['ml/L,Week 1', 'Hydro Max,1', 'Final Phase,2', 'Desired EC,1.2', 'Relative humidity,70'],
      { 'Hydro Max': '1: 1 ml/L', 'Final Phase': '1: 2 ml/L' },
    ],
    [['ml/L Week 1 Week 2', 'PK 13/14 - 1.5'], { 'PK 13/14': '2: 1.5 ml/L' }],
  ])('%j', (rows, doses) => {
    expect(brief(lines(...rows))).toEqual(doses);
  });

  test('stages with no weeks are phases with no length', () => {
    const text = lines(
      'per gallon',
      'Stage, Grow, Bloom',
      'Seedling, 1/4 tsp, 1/4 tsp',
      'Flower, 1/2 tsp, 1.5 tsp',
    );
    expect(brief(text)).toEqual({
      Grow: 'Seedling 1+: 0.25 tsp/gal, Flower 1+: 0.5 tsp/gal',
      Bloom: 'Seedling 1+: 0.25 tsp/gal, Flower 1+: 1.5 tsp/gal',
    });
    expect(paste(text).phases.map(({ weeks }) => weeks)).toEqual([null, null]);
  });

  test('a line of spaces with a dose missing is refused by name', () => {
    expect(brief(lines('ml/L Week 1 Week 2', 'PK 13/14 1.5'))).toMatch(/^“PK 13\/14”.* 2 doses/);
  });
});

test('the device’s number marks hold in a unit too', () => {
  const text = lines('g pro 1.500 L', 'Produkt;Woche 1', 'Basis;600');
  expect(paste(text, { marks: GERMAN }).rows[0].dosePerL).toBe(0.4);
});

test.each([
  ['a volume in words', ['ml/L Week 1 2', 'Grow 1 2', 'Roots† 4 4', '† for a ten litre can']],
  ['a note that a comma split', ['ml/L,Week 1', 'Roots,1', '(for the whole can, 5 litres)']],
])('%s is asked about', (_, rows) => {
  expect(paste(lines(...rows), { ticks: { '(for the whole can': false } }).asked).toBeDefined();
});

test('a unit per can asks how much that is', () => {
  expect(brief(lines('ml per can,Week 1', 'A,30')).quotes).toEqual(['ml per can']);
});

test('a colon after a name parts it from its doses', () => {
  expect(brief(lines('ml/L', 'weeks: 1, 2', 'A: .5, 2')).A).toBe('1: 0.5 ml/L, 2: 2 ml/L');
});

describe('a line', () => {
  const TEXT = lines('ml/L,Week 1,Week 2', 'Grow,1,2', 'Tonic EC,3,3', 'Kelp,2,lots');

  test('can be ticked, and unticked with its fault', () => {
    expect(brief(TEXT)).toContain('“lots” in row 4, column 3');
    expect(brief(TEXT, { ticks: { 'Tonic EC': true, Kelp: false } })).toEqual({
      Grow: '1: 1 ml/L, 2: 2 ml/L',
      'Tonic EC': '1-2: 3 ml/L',
    });
  });

  test('can take another unit than the chart says', () => {
    const { Grow } = brief(TEXT, { ticks: { Kelp: false }, units: { Grow: 'g/L' } });
    expect(Grow).toBe('1: 1 g/L, 2: 2 g/L');
  });

  test.each(['Kelp (oz/gal),1', 'Kelp,1 oz/gal'])('“%s” asks which ounce', (line) => {
    const text = lines('ml/L,Week 1', line);
    expect(brief(text)).toBe('Choose the unit of Kelp.');
    expect(paste(text, { units: { Kelp: 'fl oz/gal' } }).rows[0].dosePerL).toBeCloseTo(7.8125, 9);
  });
});

describe('a table', () => {
  const table = (heading, ...rows) => [heading, 'ml/L,Week 1,Week 2', ...rows];
  const [PHASE, CROP_WEEKS] = [{ counts: 'phase' }, { counts: 'cropWeeks' }];

  test('under a lone heading can be made that phase', () => {
    const text = lines(...table('Flowering', 'A,1,2'));
    expect(brief(text)).toBe('Say what the weeks count.');
    expect(brief(text, { parts: [CROP_WEEKS] })).toEqual({ A: '1: 1 ml/L, 2: 2 ml/L' });
    expect(brief(text, { parts: [PHASE] }).A).toBe('Flowering 1: 1 ml/L, Flowering 2+: 2 ml/L');
  });

  test('for another soil can be left out', () => {
    const text = lines(...table('Soil', 'A,1,2'), ...table('Coco', 'A,3,4'));
    expect(brief(text)).toBe('Say what the weeks count.');
    expect(paste(text, { parts: [PHASE, PHASE] }).phases).toHaveLength(2);
    const parts = [{ counts: 'nothing' }];
    expect(paste(text, { parts }).phases).toEqual([]);
    expect(brief(text, { parts })).toEqual({ A: '1: 3 ml/L, 2: 4 ml/L' });
    const both = [CROP_WEEKS, CROP_WEEKS];
    expect(brief(text, { parts: both })).toContain('is listed twice');
  });

  test('of extras can join another, and stops where its own weeks do', () => {
    const text = lines(
      'Bloom',
      'ml/L,Week 1,Week 2,Week 3',
      'A,1,1,1',
      ...table('Extras', 'B,2,2'),
    );
    const parts = [undefined, { name: 'bloom ' }];
    expect(brief(text, { parts })).toEqual({ A: 'Bloom 1+: 1 ml/L', B: 'Bloom 1-2: 2 ml/L' });
    expect(paste(text, { parts }).phases).toEqual([{ name: 'Bloom', weeks: 3 }]);
  });

  test('whose weeks run on counts them from 1 once it is a phase', () => {
    const text = lines(...table('Veg', 'A,1,1'), 'Bloom', 'ml/L,Week 3,Week 4', 'A,2,3');
    expect(brief(text).A).toBe('1-2: 1 ml/L, 3: 2 ml/L, 4: 3 ml/L');
    expect(brief(text, { parts: [PHASE, PHASE] }).A).toBe(
      'Veg 1+: 1 ml/L, Bloom 1: 2 ml/L, Bloom 2+: 3 ml/L',
    );
  });

  test('with no heading is not made a phase by a name alone', () => {
    const text = lines(...table('', 'A,1,1'), ...table('Extras', 'B,2,2'));
    expect(brief(text, { parts: [{ name: 'Main' }] })).toBe('Say what the weeks count.');
  });

  test('whose heading only holds a stage’s word is asked about', () => {
    const text = lines(...table('Growing in soil', 'A,1,2'), ...table('Growing in coco', 'A,3,4'));
    expect(brief(text)).toBe('Say what the weeks count.');
  });

  test('in another unit does not take the answer for the first', () => {
    const text = lines('ml/L,W1,W2', 'A,1,1', 'ml/10 L,W3,W4', 'B,5,5', 'C (g/L),1,1');
    expect(brief(text, { answer: 'ml/L' })).toBe('Choose the unit of B.');
  });

  test('whose weeks name their phase is that phase, also alone', () => {
    const text = lines('ml/L,Main bloom week 1,Main bloom week 2', 'A,1,1');
    expect(brief(text).A).toBe('Main bloom 1+: 1 ml/L');
  });

  test('can be wider than the one before', () => {
    const text = lines(...table('Veg', 'A,1,1'), 'Bloom', 'Week,1,2,3', 'A,3,3,3');
    expect(brief(text).A).toBe('Veg 1+: 1 ml/L, Bloom 1+: 3 ml/L');
  });

  test('with no heading asks for its phase’s name', () => {
    const text = lines('ml/L,Week 1,Week 2,Week 1', 'A,1,1,2');
    expect(brief(text)).toBe('Name each phase.');
    const parts = [{ name: 'In' }, { name: 'Out' }];
    expect(brief(text, { parts }).A).toBe('In 1+: 1 ml/L, Out 1+: 2 ml/L');
  });
});

describe('stages', () => {
  test.each([
    ['across', ['ml/L,Seedling,Early veg,Bloom', 'Grow,1,2,-', 'Micro,-,1,1']],
    [
      'beside units',
      ['Product,Unit,Seedling,Early veg,Bloom', 'Grow,ml/L,1,2,', 'Micro,ml/L,,1,1'],
    ],
    ['down', ['ml/L;Grow;Micro', 'Seedling;1;', 'Early veg;2;1', 'Bloom;;1']],
    [
      'down, with their lengths',
      [
        'Phase|Duration|Grow ml/L|Micro ml/L',
        'Seedling|2 weeks|1|0',
        'Early veg|2-4 weeks|2|1',
        'Bloom|8 weeks|0|1',
      ],
    ],
    ['across, in spaces', ['ml/L Seedling Early veg Bloom', 'Grow 1 2 -', 'Micro - 1 1']],
    ['down, in spaces', ['ml/L', 'Stage Grow Micro', 'Seedling 1 -', 'Early veg 2 1', 'Bloom - 1']],
  ])('are read %s', (_, rows) => {
    expect(brief(lines(...rows))).toEqual({
      Grow: 'Seedling 1+: 1 ml/L, Early veg 1+: 2 ml/L',
      Micro: 'Early veg 1+: 1 ml/L, Bloom 1+: 1 ml/L',
    });
  });

  test('whose words do not tell which way they run are asked about', () => {
    const text = lines('ml/L,Grow,Bloom', 'Spring,1,2', 'Summer,3,-');
    expect(brief(text)).toBe('Say which way the stages run.');
    expect(brief(text, { stagesRun: DOWN })).toEqual({
      Grow: 'Spring 1+: 1 ml/L, Summer 1+: 3 ml/L',
      Bloom: 'Spring 1+: 2 ml/L',
    });
  });

  test('can stand before weeks', () => {
    expect(brief(lines('ml/L,Clones,Veg week 1,Veg week 2', 'A,1,2,3')).A).toBe(
      'Clones 1+: 1 ml/L, Veg 1: 2 ml/L, Veg 2+: 3 ml/L',
    );
  });
});

describe('text with only spaces', () => {
  test.each([
    ['bare weeks', ['Chart 2026, in ml/L', 'Week 1 2 3', 'Bio Grow 1 1,5 2', 'B-52 - - 1/2']],
    [
      'units in its cells',
      ['per litre Wk1 Wk2 Wk3', 'Bio Grow 1 ml 1 1/2 ml 2 ml', 'B-52 0 0 ½ ml'],
    ],
    ['a total', ['ml/L W1 W2 W3 Total', 'Bio Grow 1 1.5 2 4.5', 'B-52 – – 0.5 0.5', 'pH 6.0']],
    ['weeks down', ['Week  Bio Grow  B-52', '1 1 -', '2 1,5 -', '3 2 0,5', 'All in ml/L']],
    [
      'weeks down, with units',
      ['Week Bio Grow (ml/L) B-52 (ml/L)', 'Week 1 1 0', 'Week 2 1.5 0', 'Week 3 2 0.5'],
    ],
  ])('is read with %s', (_, rows) => {
    expect(brief(lines(...rows))).toEqual({
      'Bio Grow': '1: 1 ml/L, 2: 1.5 ml/L, 3: 2 ml/L',
      'B-52': '3: 0.5 ml/L',
    });
  });

  test('takes names with commas between them', () => {
    const text = lines('Root Start, Green Grow', 'ml/L ml/L', 'Week 1 4 0', 'Week 2 0 2');
    expect(brief(text)).toEqual({ 'Root Start': '1: 4 ml/L', 'Green Grow': '2: 2 ml/L' });
  });

  test('can end in a flush', () => {
    expect(brief(lines('ml/L Week 1 Week 2 Flush', 'A 1 2 -', 'B 1 1 -')).B).toBe('1-2: 1 ml/L');
  });

  test('takes its phases from the line above the weeks', () => {
    expect(brief(lines('Veg phase Flowering', 'ml/L Week 1 2 1 2', 'A 1 2 3 3')).A).toBe(
      'Veg 1: 1 ml/L, Veg 2+: 2 ml/L, Flowering 1+: 3 ml/L',
    );
  });

  test.each([
    [['ml/L Week 1 Week 2', 'A 1 2 3', 'B 1 2 3'], 'more figures than there are weeks'],
    [['ml/L Week 1 Week 2', 'A 1 2', 'B 1 2 if needed'], '“B 1 2 if needed”'],
    [['Week Bio Grow Bio Bloom', '1 1 2', '2 2 3'], 'Put a comma between them'],
  ])('%j is refused', (rows, message) => {
    expect(brief(lines(...rows))).toContain(message);
  });
});
