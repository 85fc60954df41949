import guide from '@/assets/guide/species.json';
import { searchGuide } from '@/redux/selectors/guide';
import first from './labels/first.json';
import second from './labels/second.json';
import third from './labels/third.json';

const keysFor = (query) => searchGuide(query).found.map(({ species }) => species.key);
const missed = (pairs, within) =>
  pairs.filter(([query, key]) => !keysFor(query).slice(0, within).includes(key));

test.each([
  ['cherry tomato', 'tomato', 'Cherry tomato'],
  ['tomato plant', 'tomato', undefined],
  ['lemon tree', 'lemon', 'Lemon tree'],
  ['golden pothos', 'pothos', 'Golden pothos'],
  ['Monstera Thai Constellation', 'monstera', 'Monstera Thai Constellation'],
  ['Swiss cheese plant', 'monstera', 'Swiss cheese plant'],
  ["mother-in-law's tongue", 'snake-plant', "Mother-in-law's tongue"],
  ['Mother in law’s tongue', 'snake-plant', "Mother-in-law's tongue"],
  ['sansevieria', 'snake-plant', 'Sansevieria'],
  ['jalapeno', 'chili-pepper', 'Jalapeño'],
  ['tomatoe', 'tomato', undefined],
  ['peas', 'pea', undefined],
  ['pepper', 'sweet-pepper', undefined],
  [' TOMÁTO ', 'tomato', undefined],
  ['bsail', 'basil', undefined],
  ['egg plant', 'eggplant', undefined],
  ['snakeplant', 'snake-plant', undefined],
  ['fragaria x ananassa', 'strawberry', undefined],
  ['avocado seedling 3L', 'avocado', undefined],
  ['bromeliads', 'guzmania', 'Bromeliad'],
  ['zz', 'zz-plant', undefined],
  ['ZZ Chameleon', 'zz-plant', undefined],
])('%j finds %s first', (query, key, matchedName) => {
  const [best] = searchGuide(query).found;
  expect([best.species.key, best.matchedName]).toEqual([key, matchedName]);
});

test.each([
  ['cacti', 'Cactus'],
  ['herbs', 'Herb'],
  ['house plants', 'Houseplant'],
])('%j finds its whole group', (query, name) => {
  const members = guide.filter(({ group }) => group === name).map(({ key }) => [query, key]);
  expect(members.length).toBeGreaterThan(10);
  expect(missed(members)).toEqual([]);
});

test('a whole word comes before a longer one, and is not taken for a typo', () => {
  expect(keysFor('pepper').at(-1)).toBe('peppermint');
  expect(keysFor('peas')).not.toContain('amaryllis');
  expect(keysFor('pear')).not.toContain('pea');
  expect(keysFor('berries')).toEqual(expect.arrayContaining(['strawberry', 'blueberry']));
  expect(keysFor('lily')).toContain('daylily');
});

test('"plant" alone does not answer for a plant that the guide lacks', () => {
  expect(keysFor('air plant')).toEqual([]);
  expect(keysFor('tomato plant')).not.toContain('spider-plant');
});

test('a title finds its entry first, and any other name among the first three', () => {
  expect(
    missed(
      guide.map(({ commonName, key }) => [commonName, key]),
      1,
    ),
  ).toEqual([]);
  const names = guide.flatMap(({ scientificName, otherNames, key }) =>
    [scientificName, ...otherNames].map((name) => [name, key]),
  );
  expect(missed(names, 3)).toEqual([]);
});

test('an entry stays listed at every letter of its title', () => {
  const starts = guide.flatMap(({ commonName, key }) =>
    Array.from(commonName, (_, last) => [commonName.slice(0, last + 1), key]),
  );
  expect(missed(starts)).toEqual([]);
});

test.each(Object.entries({ first, second, third }))(
  '95 of the %s 100 model-written labels find their plant among the first three',
  (_, { labels }) => {
    const misses = missed(Object.entries(labels), 3);
    expect(Object.keys(labels)).toHaveLength(100);
    expect(misses.length > 5 ? misses : []).toEqual([]);
  },
);

test('text stays text, however odd or long', () => {
  const odd = ['.*', '.*(%[', '\\', '__proto__', 'constructor', '🌱🌱', 'ريحان', 'x'.repeat(1e6)];
  expect(odd.flatMap(keysFor)).toEqual([]);
  expect(keysFor('basil '.repeat(1e5))[0]).toBe('basil');
});

test('with nothing typed, the whole guide is listed, the grower’s own species first', () => {
  const keys = searchGuide(' ', [null, 'tomato']).found.map(({ species }) => species.key);
  expect(keys).toEqual([
    'tomato',
    ...guide.map(({ key }) => key).filter((key) => key !== 'tomato'),
  ]);
});
