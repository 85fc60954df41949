import { findByName, readName, readNote, readUniqueName, sameName } from '@/rules/input/fields';
import { createSearch } from '@/rules/input/search';
import { copyName } from '@/rules/plans/planForm';
import { afterProductEdit } from '@/rules/plans/products';
import { compareNames } from '@/utils/order';
import { count, nameList } from '@/utils/wording';
import { ODD_NAMES } from './fixtures';

const named = (...names) => names.map((name) => ({ name }));

describe('names and notes', () => {
  test('are trimmed', () => {
    expect(readName('  Basil \n')).toEqual({ value: 'Basil' });
    expect(readNote(' dry\nleaves ')).toEqual({ value: 'dry\nleaves' });
    expect(readNote('')).toEqual({ value: '' });
  });

  test.each(['', ' \t', '\u200b\u200f'])('%j is no name', (text) => {
    expect(readName(text)).toEqual({ error: 'Enter a name.' });
  });

  test.each([
    [80, readName],
    [1000, readNote],
  ])('hold at most %d characters', (most, read) => {
    for (const character of ['a', '🌱']) {
      expect(read(character.repeat(most))).toEqual({ value: character.repeat(most) });
      for (const length of [most + 1, 1e6]) {
        expect(read(character.repeat(length))).toEqual({
          error: `Use at most ${most} characters.`,
        });
      }
    }
  });

  test('names are compared without regard to case or to how an accent is encoded', () => {
    expect(sameName('KÜCHE ', 'ku\u0308che')).toBe(true);
    expect(sameName('Küche', 'Kuche')).toBe(false);
    expect(readUniqueName(' balcony', named('Balcony'))).toEqual({ error: 'That name is taken.' });
    expect(readUniqueName('Shed', named('Balcony'))).toEqual({ value: 'Shed' });
  });

  test.each(ODD_NAMES)('%s stays text', (name) => {
    const all = named(...ODD_NAMES);
    expect(readName(name)).toEqual({ value: name });
    expect(findByName(all, name)).toEqual({ name });
    expect(copyName(name, all)).toBe(`${name} (copy)`);
    expect(createSearch(ODD_NAMES, (text) => [text])(name)).toEqual([name]);
    expect(
      afterProductEdit([{ product: 'GROW' }, { product: 'Bloom' }], { name: 'Grow', to: { name } }),
    ).toEqual([{ product: name }, { product: 'Bloom' }]);
  });
});

describe('in sentences', () => {
  test.each([
    ['', ''],
    ['A', 'A'],
    ['AB', 'A and B'],
    ['ABC', 'A, B and C'],
    ['ABCDE', 'A, B, C and 2 more'],
  ])('the names %j read %j', (letters, text) => {
    expect(nameList(named(...letters), 3)).toBe(text);
  });

  test('counts agree with their noun', () => {
    expect([count(0, 'plant'), count(1, 'plant'), count(2, 'entry', 'entries')]).toEqual([
      '0 plants',
      '1 plant',
      '2 entries',
    ]);
  });
});

test('names sort as people expect', () => {
  const names = ['Äpfel', 'beans', 'Étage', 'Øst', 'Shelf 2', 'Shelf 10', 'Zimmer'];
  expect([...names].reverse().sort(compareNames)).toEqual(names);
});
