import { spawnSync } from 'node:child_process';
import guide from '@/assets/guide/species.json';

/** Every entry that fails a check, so that one test names them all. */
const failing = (holds) => guide.filter((entry) => !holds(entry)).map(({ key }) => key);
const valuesOf = (keys, read) =>
  Object.fromEntries(keys.map((key) => [key, read(guide.find((entry) => entry.key === key))]));
const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const isText = (value) => typeof value === 'string' && /^\S(.*\S)?$/.test(value);

const WEEKS = Array.from({ length: 52 }, (_, index) => index + 1);
const SENSITIVE = ['Bromeliad', 'Cactus', 'Fern', 'Orchid', 'Succulent'];
const MOST_PPM = { seedling: 50, sensitive: 100, any: 250 };

const nitrogenPpm = ({ product, dosePerL }) =>
  dosePerL * product.match(/ (\d+)-\d+-\d+$/)?.[1] * 10;
const rowsIn = (plan, week) => plan.filter((row) => row.weekFrom <= week && week <= row.weekTo);
const weeklyPpm = (plan) =>
  WEEKS.map((week) => rowsIn(plan, week).reduce((sum, row) => sum + nitrogenPpm(row), 0));

test('the guide is what its source builds, with at least 300 species', () => {
  const check = spawnSync(process.execPath, ['scripts/build-guide.mjs', '--check']);
  expect({ status: check.status, error: String(check.stderr) }).toEqual({ status: 0, error: '' });
  const binomials = guide.map((entry) =>
    entry.scientificName.replace('× ', '').split(' ', 2).join(),
  );
  expect(new Set(binomials).size).toBeGreaterThanOrEqual(300);
});

test('every entry has well-formed names of its own', () => {
  const unlike = (field, pattern) => failing((entry) => pattern.test(entry[field] ?? ''));
  expect(unlike('key', /^[a-z]+(-[a-z]+)*$/)).toEqual([]);
  expect(unlike('commonName', /^\S.{0,49}$/)).toEqual([]);
  expect(unlike('scientificName', /^[A-Z][a-z]+ (× )?[a-z-]+( (var|subsp)\. [a-z]+)?$/)).toEqual(
    [],
  );
  expect(unlike('wikipediaTitle', /^[A-Z][^\s%#?/]+$/)).toEqual([]);
  expect(failing(({ otherNames }) => otherNames.length > 0 && otherNames.every(isText))).toEqual(
    [],
  );
  expect(repeats(guide.map(({ key }) => key))).toEqual([]);
  expect(repeats(guide.map(({ commonName }) => commonName.toLowerCase()))).toEqual([]);
});

test('every entry has its own soil advice with one pH range, and three deficiencies', () => {
  function hasRange({ soilText }) {
    const ranges = [...soilText.matchAll(/pH (\d\.\d)–(\d\.\d)/g)].map((match) =>
      match.map(Number),
    );
    return (
      ranges.length === 1 && ranges.every(([, low, high]) => 4 <= low && low < high && high <= 8.5)
    );
  }
  const hasDeficiencies = ({ deficiencies }) =>
    deficiencies.length >= 3 &&
    deficiencies.every(({ nutrient, symptom, remedy }) =>
      [nutrient, symptom, remedy].every(isText),
    ) &&
    repeats(deficiencies.map(({ nutrient }) => nutrient)).length === 0;
  expect(failing(hasRange)).toEqual([]);
  expect(failing(hasDeficiencies)).toEqual([]);
  expect(repeats(guide.map(({ soilText }) => soilText))).toEqual([]);
});

test('every plan has one to three dry feeds, in rows that fit a year and never overlap', () => {
  const isValid = ({ weekFrom, weekTo, dosePerL, unit }) =>
    WEEKS.includes(weekFrom) &&
    WEEKS.includes(weekTo) &&
    weekFrom <= weekTo &&
    dosePerL > 0 &&
    dosePerL === Number(dosePerL.toFixed(2)) &&
    unit === 'g';
  const products = (rows) => rows.map(({ product }) => product);
  const failingPlans = (holds) => failing(({ standardPlan }) => holds(standardPlan));
  expect(failingPlans((plan) => plan.every(isValid))).toEqual([]);
  expect(failingPlans((plan) => [1, 2, 3].includes(new Set(products(plan)).size))).toEqual([]);
  expect(
    failingPlans((plan) =>
      WEEKS.every((week) => repeats(products(rowsIn(plan, week))).length === 0),
    ),
  ).toEqual([]);
});

test('no plan or remedy is too strong, and germinating seed gets no feed', () => {
  const limitOf = ({ group }) => (SENSITIVE.includes(group) ? MOST_PPM.sensitive : MOST_PPM.any);
  const remedyPpm = ({ deficiencies }) =>
    deficiencies
      .flatMap(({ remedy }) => [...remedy.matchAll(/( \d+-\d+-\d+) at ([\d.]+) g\/L/g)])
      .map(([, product, dosePerL]) => nitrogenPpm({ product, dosePerL }));
  const ppm = ({ standardPlan }) => weeklyPpm(standardPlan);
  expect(failing((entry) => ppm(entry).find(Boolean) <= MOST_PPM.seedling)).toEqual([]);
  expect(failing((entry) => Math.max(...ppm(entry)) <= limitOf(entry))).toEqual([]);
  expect(failing((entry) => entry.growth || ppm(entry)[0] === 0)).toEqual([]);
  expect(guide.flatMap(remedyPpm)).not.toEqual([]);
  expect(failing((entry) => Math.max(...remedyPpm(entry)) <= MOST_PPM.sensitive)).toEqual([]);
});

test('a plan follows the season only where its week 1 is new growth', () => {
  const expected = {
    monstera: 'spring',
    lemon: 'spring',
    cyclamen: 'autumn',
    'tree-aeonium': 'autumn',
    tomato: null,
    potato: null,
  };
  expect(valuesOf(Object.keys(expected), ({ growth }) => growth)).toEqual(expected);
});

test('poisons are graded, and no entry calls its plant safe', () => {
  const expected = {
    'regal-lily': 'deadly',
    daylily: 'deadly',
    'sago-palm': 'deadly',
    grape: 'deadly',
    'peace-lily': 'harmful',
    'jade-plant': 'harmful',
    poinsettia: 'mild',
    'sweet-potato': undefined,
  };
  expect(valuesOf(Object.keys(expected), ({ poison }) => poison?.severity)).toEqual(expected);
  const isGraded = ({ severity, text }) =>
    ['deadly', 'harmful', 'mild'].includes(severity) && isText(text);
  expect(failing(({ poison }) => poison === null || isGraded(poison))).toEqual([]);
  const REASSURING = /\b(safe|harmless|non-?toxic|not (toxic|poisonous)|pet-friendly)\b/i;
  expect(failing((entry) => !REASSURING.test(JSON.stringify(entry)))).toEqual([]);
});
