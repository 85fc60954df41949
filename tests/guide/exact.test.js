import guide from '@/assets/guide/species.json';
import { searchGuide, speciesNamed } from '@/redux/selectors/guide';
import { wordsOf } from '@/rules/guide/searchWords';

function outcome(query) {
  const { found, isGuess } = searchGuide(query);
  return { first: found[0]?.species.key, isGuess };
}

test.each([
  'Taxus baccata',
  'Castor oil plant',
  'Venus flytrap',
  'Cherry laurel',
  'Jerusalem cherry',
  'Poison ivy',
  'Potato vine',
  'Climbing lily',
  'Strawberry tree',
  'Autumn crocus',
  'Tansy',
  'Yarrow',
  'Aconitum',
  'Euphorbia peplus',
  "Solanum 'Glasnevin'",
  "Laburnum 'Lemon'",
  'Angel’s trumpet',
  "Apricot 'Fudge lily",
  "Apricot 'Fudge' Lily 'Asiatic'",
])('what %j finds is a guess', (query) => {
  expect(outcome(query)).toEqual({ first: expect.any(String), isGuess: true });
});

test.each([
  ["Lilium 'Apricot Fudge'", 'regal-lily'],
  ['Lilium ‘Apricot Fudge’ 2 L pot', 'regal-lily'],
  ['Rose "Iceberg"', 'rose'],
  ['Tomato „Black Krim“', 'tomato'],
  ["Dahlia 'Bishop's Children'", 'dahlia'],
  ['Tulipa cv. Apricot Beauty', 'tulip'],
  ["Philodendron 'Pink Princess'", 'blushing-philodendron'],
  ['Ficus elastica Burgundy', 'rubber-plant'],
  ['Tomato Sungold F1', 'tomato'],
  ['Monstera deliciosa (Swiss cheese plant) 17 cm', 'monstera'],
  ['Pothos 6" hanging basket', 'pothos'],
  ['Rubber tree 10 in. grower pot', 'rubber-plant'],
  ['Mother in laws tounge 14cm', 'snake-plant'],
  ['tomato plants', 'tomato'],
  ['Tomatoes', 'tomato'],
  ['lavendar', 'lavender'],
  ['bsail', 'basil'],
  ['egg plant', 'eggplant'],
  ['corn plant', 'corn-plant'],
  ['lemon tree', 'lemon'],
  ['sweet pea', 'sweet-pea'],
  ['zz', 'zz-plant'],
])('%j is %s', (query, first) => {
  expect(outcome(query)).toEqual({ first, isGuess: false });
});

test('every name and group in the guide is exact, and finds a plant of that name first', () => {
  const namesOf = (one) => [one.commonName, one.scientificName, one.group, ...one.otherNames];
  const wordsIn = (text) => wordsOf(text).join(' ');
  const wrong = [...new Set(guide.flatMap(namesOf))].filter((name) => {
    const { found, isGuess } = searchGuide(name);
    return isGuess || !wordsIn(namesOf(found[0].species).join()).includes(wordsIn(name));
  });
  expect(wrong).toEqual([]);
});

test.each([
  ['Lilium Apricot Fudge', 'regal-lily'],
  ["Rosa 'Iceberg'", 'rose'],
  ['Hemerocallis Strawberry Candy', 'daylily'],
  ['Heuchera Cherry Cola', 'coral-bells'],
])('in %j, the genus outweighs the cultivar', (query, key) => {
  expect(outcome(query).first).toBe(key);
});

describe('a plant’s name gives its species', () => {
  test('for every title', () => {
    const titles = guide.flatMap(({ commonName, key }) =>
      [commonName, commonName.split(' (')[0]].map((title) => [title, key]),
    );
    expect(titles.filter(([title, key]) => speciesNamed(title)?.key !== key)).toEqual([]);
  });

  test.each([
    [' FIDDLE  leaf fig', 'fiddle-leaf-fig'],
    ['Aubergine', 'eggplant'],
    ['Devil’s ivy', 'pothos'],
    ['Ficus elastica', 'rubber-plant'],
    ['Sansevieria', 'snake-plant'],
    ...['Money plant', 'Capsicum annuum', 'Lily', 'Mint', 'Ficus', 'Herb', 'Monstra', 'Basil 2', '']
      .concat('constructor')
      .map((name) => [name, undefined]),
  ])('%j: %s', (name, key) => {
    expect(speciesNamed(name)?.key).toBe(key);
  });
});
