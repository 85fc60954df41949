import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HEADER = 'pot,at,weight_before_g,water_ml';
const ROWS = [
  'Basil,2020-03-01T08:00:00,1850,300',
  'Basil,2020-03-04T08:00:00,1850,300',
  'Basil,2020-03-07T08:00:00,1850,300',
  'Basil,2020-03-10T08:00:00,1850,300',
  // 900 g in 9 days: 2,150 - 200 = 1,950 is 40 g off, and 2,150 with no drying is 240 g off.
  'Basil,2020-03-12T08:00:00,1910,',
  // 840 g in 8 days: 1,910 - 105 = 1,805 is 15 g off, and 1,910 with no drying is 90 g off.
  'Basil,2020-03-13T08:00:00,1820,300',
];
const RESULT = '{"readings":2,"meanErrorG":27.5,"unagedErrorG":165}\n';

const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

function backtest(...lines) {
  const path = join(folder, 'pots.csv');
  writeFileSync(path, lines.join('\n'));
  const words = ['scripts/run-typescript.mjs', 'bench/backtest.ts', path];
  const { status, stdout, stderr } = spawnSync(process.execPath, words, { encoding: 'utf8' });
  return { status, stdout, stderr };
}

test('predicts each reading that has three intervals before it', () => {
  expect(backtest(HEADER, ...ROWS)).toEqual({ status: 0, stdout: RESULT, stderr: '' });
});

test("reads a German spreadsheet's file, in any order and case", () => {
  const rows = ROWS.map((row) =>
    row
      .replace(/,1(\d{3}),/, ',1.$1,')
      .replaceAll(',', ';')
      .replace(/300$/, '300,0\r'),
  );
  rows[0] = rows[0].toUpperCase();
  expect(backtest('\ufeffPot;At;weight_before_g;water_ml\r', ...rows.reverse())).toEqual({
    status: 0,
    stdout: RESULT,
    stderr: '',
  });
});

test('says which rows and pots it left out', () => {
  const extra = [
    'Basil,2020-03-11T08:00:00,2000,0',
    'Basil,2199-01-01T08:00:00,2000,',
    'Basl,2020-03-11,2000,',
  ];
  const { stdout, stderr } = backtest(HEADER, ...ROWS, ...extra);
  expect(stdout).toBe(RESULT);
  expect(stderr.trim().split('\n')).toEqual([
    'Left out 2 of 9 rows that the log would refuse.',
    'Row 7 (weight “2000”, water “0”): Enter 1 to 20,000 ml.',
    'Row 8 (weight “2000”, water “”): A log cannot be in the future.',
    'Too few weighings to predict any for: basl',
  ]);
});

test.each([
  [
    'The first line must name the columns pot, at, weight_before_g, water_ml.',
    ['My pots', HEADER, ...ROWS],
  ],
  [
    'Row 1: write the time “01/03/2020” like 2015-02-18T05:31:00.',
    [HEADER, 'Basil,01/03/2020,850,300'],
  ],
  ['Row 1: name the pot.', [HEADER, ',2020-03-01T08:00:00,850,300']],
])('stops with: %s', (message, lines) => {
  expect(backtest(...lines)).toEqual({ status: 1, stdout: '', stderr: `${message}\n` });
});
