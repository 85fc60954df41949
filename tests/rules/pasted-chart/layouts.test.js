import { brief, lines, paste } from './support';

describe('weeks', () => {
  test.each([
    ['3', '3'],
    ['Week 3', '3'],
    ['wk3', '3'],
    ['WK. #3', '3'],
    ['3rd week', '3'],
    ['Woche 3', '3'],
    ['Week 3 (first truss)', '3'],
    ['Week 3 (days 15-21)', '3'],
    ['3-4', '3-4'],
    ['Weeks 3 – 4', '3-4'],
    ['wk 3 to wk 4', '3-4'],
    ['Weeks 3 & 4', '3-4'],
  ])('“%s” is %s, across and down', (week, read) => {
    const expected = { Grow: `1-2: 1 ml/L, ${read}: 2 ml/L` };
    expect(brief(lines(`ml/L\t1-2\t${week}`, 'Grow\t1\t2'))).toEqual(expected);
    expect(brief(lines('Week\tGrow (ml/L)', '1-2\t1', `${week}\t2`))).toEqual(expected);
  });

  test('crop weeks with no end run to the limit, and the preview says so', () => {
    const text = lines('ml/L,Week 1-3,Week 4+', 'Grow,1,2');
    expect(brief(text)).toEqual({ Grow: '1-3: 1 ml/L, 4-104: 2 ml/L' });
    expect(paste(text).remarks).toEqual(['“Week 4+” has no end, so it runs to week 104.']);
  });

  test('a skipped week gets no feed, and is not joined over', () => {
    const text = lines('ml/L,Week 1,Week 3', 'Grow,2,2');
    expect(brief(text)).toEqual({ Grow: '1: 2 ml/L, 3: 2 ml/L' });
    expect(paste(text).remarks).toEqual(['Weeks that are skipped, after “Week 1”, get no feed.']);
  });

  test.each([
    ['bare numbers across', ['ml/L,1,2,3', 'Grow,1,2,3', 'Bloom,0,-,4']],
    ['bare numbers down', ['ml/L,Grow,Bloom', '1,1,', '2,2,', '3,3,4']],
    ['a merged “Week” above them', ['Product,Week,,', 'ml/L,1,2,3', 'Grow,1,2,3', 'Bloom,,,4']],
    [
      'the corner trimmed away',
      ['Week 1\tWeek 2\tWeek 3', 'Grow ml/L\t1\t2\t3', 'Bloom ml/L\t\t\t4'],
    ],
    ['the columns reversed', ['Week 3;Week 2;Week 1;ml/L', '3;2;1;Grow', '4;;;Bloom']],
    [
      'ragged rows',
      ['ml/L\tGrow\tBloom\tNotes', 'Week 1\t1', 'Week 2\t2\t', 'Week 3\t3\t4\t2 leaves'],
    ],
    [
      'Markdown with no outer bars',
      [
        'ml/L | W1 | W2 | W3',
        ':-- | :-: | :-: | --:',
        '**Grow** | 1 | 2 | 3',
        '_Bloom_ | — | n/a | 4',
      ],
    ],
    [
      'stage headings over weeks that run on',
      [',Veg,,Flower', 'ml/L,1,2,3', 'Grow,1,2,3', 'Bloom,,,4'],
    ],
    [
      'groups, units and totals beside them',
      [
        'Type,Product,NPK,Unit,Wk 1,Wk 2,Wk 3,Total (ml)',
        'Base,Grow,3-1-6,ml/L,1,2,3,6',
        ',Bloom,0-5-4,ml/L,,,4,4',
      ],
    ],
    [
      'three header rows',
      ['\tBase\t', 'Week\tGrow\tBloom', '\tml/L\tml/L', '1\t1', '2\t2', '3\t3\t4'],
    ],
    [
      'details above the table',
      ['Pot size,11,,', 'ml/L,Week 1,Week 2,Week 3', 'Grow,1,2,3', 'Bloom,,,4'],
    ],
    [
      'the header repeated',
      ['Week;Grow ml/L;Bloom ml/L', '1;1;', '2;2;', 'Week;Grow ml/L;Bloom ml/L', '3;3;4'],
    ],
  ])('crop weeks are found with %s', (_, rows) => {
    expect(brief(lines(...rows))).toEqual({
      Grow: '1: 1 ml/L, 2: 2 ml/L, 3: 3 ml/L',
      Bloom: '3: 4 ml/L',
    });
  });
});

describe('phases', () => {
  test.each([
    ['rows of their own', ['Week,A ml/L', 'Veg', '1,1', '2,2', 'Fruit', '1,3', '2+,4']],
    ['a filled column', ['Phase,Week,A ml/L', 'Veg,1,1', 'Veg,2,2', 'Fruit,1,3', 'Fruit,2,4']],
    ['a merged column', ['Week,Phase,A ml/L', '1,Veg,1', '2,,2', '1,Fruit,3', '2,,4']],
    ['a spanning row', [',Veg phase (18 h),,Fruit phase (12 h),', 'ml/L,1,2,1,2', 'A,1,2,3,4']],
    [
      'a web page’s merged cells',
      ['Veg\tFruit', 'Week 1\tWeek 2\tWeek 1\tWeek 2', 'A ml/L\t1\t2\t3\t4'],
    ],
    ['the weeks’ own cells', ['ml/L,Veg W1,Veg W2,Fruit 1,Fruit 2', 'A,1,2,3,4']],
    [
      'two rows of weeks',
      ['Stage,Veg,Veg,Fruit,Fruit', 'Week,1,2,1,2', 'Overall week,1,2,3,4', 'A ml/L,1,2,3,4'],
    ],
    [
      'the corners of two tables',
      ['Veg,Week 1,Week 2', 'A ml/L,1,2', 'Fruit,Week 1,Week 2', 'A ml/L,3,4'],
    ],
    [
      'titles of two tables across',
      [
        '### Veg stage (ml/L)',
        '|Product|Wk 1|Wk 2|',
        '|A|1|2|',
        '### Fruit stage (ml/L)',
        '|Product|Wk 1|Wk 2|',
        '|A|3|4|',
      ],
    ],
    [
      'titles of two tables down',
      [
        '**Veg**',
        '|Week|A ml/L|pH|',
        '|1|1|6|',
        '|2|2|6|',
        '**Fruit**',
        '|Week|pH|A ml/L|',
        '|1|6|3|',
        '|2|6|4|',
      ],
    ],
  ])('are named by %s', (_, rows) => {
    expect(brief(lines(...rows))).toEqual({
      A: 'Veg 1: 1 ml/L, Veg 2+: 2 ml/L, Fruit 1: 3 ml/L, Fruit 2+: 4 ml/L',
    });
  });

  test('can have any name, and come in the chart’s order even if the first product starts late', () => {
    const { phases } = paste(lines('ml/L,A,B', 'Indoors', 'Week 1,,1', 'Outside', 'Week 1,2,3'), {
      parts: [{ counts: 'phase' }, { counts: 'phase' }],
    });
    expect(phases.map(({ name }) => name)).toEqual(['Indoors', 'Outside']);
  });

  test.each([
    ['Grow week 1,Grow weeks 2-4,Bloom weeks 1-2,Bloom weeks 3-8', '2,5,6,7', [4, 8]],
    ['Grow week 1,Bloom week 1,Bloom week 2', '1,2,2', [1, 2]],
    ['Grow week 1,Bloom week 1,Bloom week 2,Bloom week 3', '1,2,-,-', [1, 3]],
    ['Grow weeks 1-2,Bloom week 1,Bloom weeks 2+', '-,2,3', [2, null]],
  ])('of "%s" are as long as printed', (head, doses, [grow, bloom]) => {
    expect(paste(lines(`ml/L,${head}`, `A,${doses}`)).phases).toEqual([
      { name: 'Grow', weeks: grow },
      { name: 'Bloom', weeks: bloom },
    ]);
  });

  test('a closing flush ends the feeding', () => {
    expect(brief(lines('ml/L,Bloom week 1,Bloom week 2,Flush', 'A,2,2,'))).toEqual({
      A: 'Bloom 1-2: 2 ml/L',
    });
  });
});

describe('products', () => {
  const withLine = (name) => lines('ml/L\tWeek 1\tWeek 2', 'Grow\t1\t1', `${name}\t2\t2`);

  test.each([
    'pH Down',
    'pH+',
    'pH Perfect Micro',
    'Light Mix Booster',
    'Bloom 0-5-4',
    '20-20-20',
    'PK 13/14',
    'B-52',
    'Iron 6%',
    'Fish 500 ml',
    'Sugar Drops',
    'Vitamin G',
    '=A1',
    'ريحان',
    '🌱 "Mum’s" mix',
  ])('“%s” is a product', (name) => {
    expect(brief(withLine(name))[name]).toBe('1-2: 2 ml/L');
  });

  test.each([
    'EC',
    'Target EC (mS/cm)',
    'Runoff EC',
    'EC in hard water',
    'pH',
    'Soil pH range',
    'PPM (500 scale)',
    'N (mg/L)',
    'Hours of light',
    'Temperature °C',
    'Total (ml/L)',
    'Feeds per week',
    'Leitwert',
    'Light (hours)',
    'Luftfeuchte',
    'Runoff %',
  ])('“%s” starts unticked', (name) => {
    expect(brief(withLine(name))).toEqual({ Grow: '1-2: 1 ml/L' });
    expect(paste(withLine(name)).unticked).toHaveLength(1);
  });

  test('one with no dose is listed as left out', () => {
    const text = lines('ml/L,Week 1,Week 2', 'Grow,1,1', 'Bloom,-,0', 'pH Down,as needed,');
    expect(paste(text).leftOut).toEqual(['Bloom', 'pH Down']);
  });

  test('one that is listed again for other weeks is one product', () => {
    expect(brief(lines('ml/L,Week 1,Week 2', 'Grow,1,', 'GROW,,1'))).toEqual({
      Grow: '1-2: 1 ml/L',
    });
  });
});
