import { createSearch } from '@/rules/input/search';

const SPECIES = [
  ['Cherry tomato', 'Solanum lycopersicum var. cerasiforme'],
  ['Tomato tree', 'Solanum betaceum'],
  ['Tomato', 'Solanum lycopersicum'],
  ['Jalapeño', 'Capsicum annuum'],
  ['Strawberry', 'Fragaria × ananassa'],
  ['St John’s wort', 'Hypericum perforatum'],
  ['Bok choy', 'Brassica rapa'],
  ['Cress', 'Lepidium sativum'],
  ['Creeping fig', 'Ficus pumila'],
];
const search = createSearch(SPECIES, (texts) => texts);
const TOMATOES = ['Tomato', 'Tomato tree', 'Cherry tomato'];

test.each([
  [' TOMATO ', TOMATOES],
  ['tomatoes', TOMATOES],
  ['strawberries', ['Strawberry']],
  ['cress', ['Cress']],
  ['tomato  cherry', ['Cherry tomato']],
  ['lycopersicum', ['Cherry tomato', 'Tomato']],
  ['jalapeno', ['Jalapeño']],
  ['crèss', ['Cress']],
  ['fragaria x ananassa', ['Strawberry']],
  ["st. john's", ['St John’s wort']],
  ['johns wort', ['St John’s wort']],
  ['bok-choy', ['Bok choy']],
  ['.*', []],
  ['(', []],
  ['\\', []],
])('%j finds %j', (query, titles) => {
  expect(search(query).map(([title]) => title)).toEqual(titles);
});

test('an empty query finds everything, and a megabyte of text nothing', () => {
  expect(search('  ')).toBe(SPECIES);
  expect(search('x'.repeat(1e6))).toEqual([]);
});
