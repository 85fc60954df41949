import { brief, lines, paste } from './support';

const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

test.each([
  ['lots', 'is not a dose'],
  ['x', 'is not a dose'],
  ['-2', 'is not a dose'],
  ['<1', 'is not a dose'],
  ['1e3', 'is not a dose'],
  ['1:200', 'is not a dose'],
  ['50%', 'is not a dose'],
  ['2+2', 'is not a dose'],
  ['4/5', 'is not a dose'],
  ['2 (8)', 'is not a dose'],
  ['1 5', 'is not a dose'],
  ['2²', 'is not a dose'],
  ['#DIV/0!', 'is not a dose'],
  ['2-1', 'is not a range from low to high'],
  ['1-Feb', 'looks like a date'],
  ['Jan-02', 'looks like a date'],
  ['01. Feb', 'looks like a date'],
  ['01.02', 'looks like a date'],
  ['1/2/2026', 'looks like a date'],
  ['2026-01-02', 'looks like a date'],
  ['46054', 'looks like a date'],
  ['2 drops', 'has a unit that cannot be converted'],
  ['2 g', 'mixes weight and volume'],
  ['1001', 'is more feed than water'],
  ['1,125', 'reads as 1125 on this device'],
])('the cell “%s” %s', (cell, problem) => {
  expect(brief(lines('ml/L\tWeek 1\tWeek 2', `Grow\t0.5\t${cell}`))).toContain(
    `“${cell}” in row 2, column 3 ${problem}`,
  );
});

test.each([
  'capfuls per litre',
  'EL/L',
  'ml/G',
  'ml per plant',
  'g/m²',
  'g per litre of soil',
  'fl oz/imp gal',
])('the heading “%s” cannot be converted', (unit) => {
  expect(brief(lines(`${unit}\tWeek 1`, 'Grow\t1'))).toContain(
    `“${unit}” in row 1, column 1 has a unit that cannot be converted`,
  );
});

test.each([
  ['“2 weeks” in row 1, column 3 is not a week', ['ml/L,Week 1,2 weeks', 'Grow,1,2']],
  ['“From week 2” in row 1, column 3 is not a week', ['ml/L,Week 1,From week 2', 'Grow,1,2']],
  ['“03-Apr” in row 1, column 3 looks like a date', ['Week,1-2,03-Apr', 'Grow,1,2']],
  ['“01-Feb” in row 1, column 2 looks like a date', ['ml/L,01-Feb,03-Apr', 'Grow,1,2']],
  ['“Week 0” in row 1, column 2 is before week 1', ['ml/L,Week 0,Week 1', 'Grow,1,2']],
  ['“4-3” in row 1, column 3 ends before it starts', ['Week,1,4-3', 'Grow,1,2']],
  ['“3-5” in row 1, column 3 does not follow “1-3”', ['Week,1-3,3-5', 'Grow,1,2']],
  ['“5” in row 1, column 3 does not follow “1+”', ['Week,1+,5', 'Grow,1,2']],
  ['“2” in row 1, column 2 could be a week or a number of weeks', ['Weeks,2,4,8', 'Grow,1,2,1']],
  ['“Grow” is listed twice', ['ml/L,Week 1', 'Grow,1', 'grow,2']],
  ['“3” in row 3, column 2 has no product’s name', ['ml/L,Week 1,Week 2', 'Grow,1,2', ',3,4']],
  ['“2” in row 2, column 3 has no product’s name', ['Product,Week,Dose', 'Grow,1,2', 'Bloom,1,3']],
  ['“3” in row 2, column 4 belongs to no week', ['ml/L;Week 1;Week 2', 'Grow;1;2;3']],
  ['“2” in row 3, column 1 belongs to no week', ['Phase;Week;A;B', 'Veg;1;1;1', '2;2;2']],
  [
    '“A” in row 1, column 1 stands above the weeks',
    ['A\tB\tNotes', 'Week 1\t1\t2\tpot up', 'Week 2\t1\t2'],
  ],
  ['“Bloom 1 2” in row 3, column 1 is one cell', ['ml/L;Week 1;Week 2', 'Grow;1;2', 'Bloom 1 2']],
  ['“Water (L)” changes', ['Week,Water (L),Grow (ml)', '1,5,10', '2,8,16']],
  ['“sachet” in row 2, column 2 has a unit that cannot', ['ml/L,Unit,Week 1', 'Kelp,sachet,1']],
  ['Choose the unit of Iron', ['ml/L,Week 1', 'Iron (max 5 ml/gal),1']],
  ['Use at most 80 characters', ['ml/L,Week 1', `${'Grow'.repeat(21)},1`]],
  ['Row 2 seems to have a comma too many', ['ml/L,Week 1,Week 2,Week 3', 'Grow,1,5,2,']],
  ['Row 2 seems to have a comma too many', ['ml/L, Week 1, Week 2, Week 3', 'Grow, 1,5, 2']],
  ['Row 2 has a stray quotation mark', ['ml/L,Week 1', '"Big Grow,1', 'Bloom,2']],
  ['No weeks or stages were found', ['Feed weekly']],
  ['No weeks or stages were found', ['Month,1,2,3', 'Grow,1,1,2']],
  ['No doses were found', ['ml/L,Week 1,Week 2']],
  ['No doses were found', ['ml/L,Week 1,Week 2', 'Grow,0,-', 'pH,6,6']],
])('%s', (message, rows) => {
  expect(brief(lines(...rows))).toContain(message);
});

describe('limits', () => {
  const chart = (products, weeks) =>
    lines(
      ['ml/L', ...numbers(weeks)].join(),
      ...numbers(products).map((n) => [`Feed ${n}`, ...numbers(weeks)].join()),
    );

  test('40 products for 104 weeks in 100,000 characters are read', () => {
    expect(paste(chart(40, 104).padEnd(100_000)).rows).toHaveLength(40 * 104);
  });

  test.each([
    ['A chart can have 100,000 characters.', chart(1, 2).padEnd(100_001)],
    ['A chart can have 40 products, and this has 41.', chart(41, 2)],
    ['A chart can have 40 products and 104 weeks, and this is far larger.', chart(5000, 2)],
    ['“105” in row 1, column 106 is past the 104 weeks', chart(1, 105)],
    ['“Weeks 1-9999” in row 1, column 2 is past the 104 weeks', 'ml/L,Weeks 1-9999\nGrow,1'],
    [
      'A chart can have 104 weeks.',
      'ml/L,Veg 1-30,Veg 31-60\nA,1,2\nml/L,Bloom 1-20,Bloom 21-45\nA,1,2',
    ],
    ['“Bloom 1-45” in row 1, column 3 is past the 104 weeks', 'ml/L,Veg 1-60,Bloom 1-45\nA,1,2'],
  ])('%s', (message, text) => {
    expect(brief(text)).toContain(message);
  });
});
