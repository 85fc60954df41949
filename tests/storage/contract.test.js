import { put, remove } from '@/db/garden';
import { createMemoryRepository } from '@/db/memoryRepository';
import { repositoryOn } from './support/app';
import { createDevice, PLATFORMS } from './support/device';
import { entry, sampleChanges } from './support/sample';

const versions = [
  ['memory', () => createMemoryRepository()],
  ...PLATFORMS.map((name) => [name, () => repositoryOn(createDevice(name))]),
];

describe.each(versions)('the repository on %s', (_, create) => {
  let repository;
  const ids = (collection) => repository.list(collection).map((record) => record.id);

  /** What holds now must hold after reading everything again. */
  async function expectNowAndReopened(read, expected) {
    expect(read()).toEqual(expected);
    expect(await repository.open()).toBeNull();
    expect(read()).toEqual(expected);
  }

  beforeEach(async () => {
    repository = create();
    await repository.open();
    await repository.commit(() => sampleChanges);
  });

  test('starts empty, and takes no write before it is opened', async () => {
    repository = create();
    await expect(repository.commit(() => sampleChanges)).rejects.toThrow('not open');
    await expectNowAndReopened(() => ids('crops'), []);
  });

  test('lists in order, and gets by id', async () => {
    await expectNowAndReopened(() => ids('locations'), ['balcony', 'kitchen', 'shed']);
    expect(repository.get('waterings', 'mint-0')).toEqual(entry('mint-0', 'mint', 2));
    expect(repository.get('waterings', 'none')).toBeUndefined();
  });

  test('put adds a record, and replaces one of the same id', async () => {
    await repository.put('locations', { id: 'attic', name: 'attic', createdAt: 0 });
    await repository.put('locations', { id: 'balcony', name: 'Terrace', createdAt: 0 });
    const names = () => repository.list('locations').map(({ name }) => name);
    await expectNowAndReopened(names, ['attic', 'Kitchen', 'Shed', 'Terrace']);
  });

  test('put moves a record to another owner, in order of time', async () => {
    await repository.put('waterings', entry('mint-0', 'roma', 9));
    const others = () => ids('waterings').filter((id) => !id.startsWith('basil'));
    await expectNowAndReopened(others, ['roma-0', 'roma-1', 'mint-0', 'roma-2', 'roma-3']);
  });

  test('remove takes one record, and ignores an unknown id', async () => {
    await repository.remove('locations', 'shed');
    await repository.remove('locations', 'none');
    await expectNowAndReopened(() => ids('locations'), ['balcony', 'kitchen']);
  });

  test('removeWhere takes a crop with all that it owns, and marks its photo files', async () => {
    await repository.removeWhere('herbs');
    const owned = ['crops', 'phases', 'plants', 'waterings', 'feedings', 'photos', 'looseFiles'];
    await expectNowAndReopened(
      () => owned.map(ids),
      [
        ['tomatoes'],
        ['tomatoes-0'],
        ['roma'],
        ['roma-0', 'roma-1', 'roma-2', 'roma-3'],
        ['roma-feeding'],
        ['roma-photo'],
        ['photos/basil.jpg'],
      ],
    );
  });

  test('a commit is announced once, and its last change to a record wins', async () => {
    const listener = jest.fn();
    repository.onChange(listener);
    const [a, b] = [{ id: 'a' }, { id: 'b' }];
    await repository.commit(() => [
      put('looseFiles', a),
      remove('looseFiles', a),
      remove('looseFiles', b),
      put('looseFiles', b),
    ]);
    expect(listener).toHaveBeenCalledTimes(1);
    await expectNowAndReopened(() => ids('looseFiles'), ['b']);
  });

  test('each commit sees the ones before it, also after one that threw', async () => {
    const addNext = () =>
      repository.commit(() => [put('looseFiles', { id: `${ids('looseFiles').length}` })]);
    const refuse = () => {
      throw new Error('refused');
    };
    await Promise.allSettled([addNext(), repository.commit(refuse), addNext(), addNext()]);
    await expectNowAndReopened(() => ids('looseFiles'), ['0', '1', '2']);
  });

  test.each([NaN, Infinity, undefined, 1e30])(
    'refuses a whole commit with a time of %s',
    async (at) => {
      const changes = [
        put('looseFiles', { id: 'a' }),
        put('waterings', { ...entry('new', 'sage', 0), at }),
      ];
      await expect(repository.commit(() => changes)).rejects.toThrow('does not fit');
      await expectNowAndReopened(() => [ids('looseFiles'), ids('waterings').length], [[], 15]);
    },
  );
});
