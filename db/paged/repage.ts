import type { Collection } from '@/types/records';
import type { AnyRecord, ListEdit } from '../garden';
import type { Page } from './format';

// Small enough that an entry's pages, its plant's page and an index stay within 64 KB.
const PAGE_BYTES = 16_000;

// A UTF-16 unit outside ASCII takes at most three bytes.
const mostBytes = (text: string) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

interface Chunk {
  records: readonly AnyRecord[];
  text: string;
}

function split(records: readonly AnyRecord[]): Chunk[] {
  const text = JSON.stringify(records);
  if (mostBytes(text) <= PAGE_BYTES) return [{ records, text }];
  if (records.length === 1) throw new Error('A record is too large for a page.');
  const starts = [0];
  let bytes = 1;
  records.forEach((record, index) => {
    const size = mostBytes(JSON.stringify(record)) + 1;
    if (index > 0 && bytes + size > PAGE_BYTES) {
      starts.push(index);
      bytes = 1;
    }
    bytes += size;
  });
  return starts.flatMap((start, index) => split(records.slice(start, starts[index + 1])));
}

/**
 * Works out one owner's pages after an edit. A record stays on its page and new ones join the
 * last, so the rest of the history is never written again.
 */
export function repage(
  before: readonly Page[],
  edit: ListEdit,
  commit: number,
  newNumber: (collection: Collection) => number,
) {
  const unplaced = new Map(edit.records);
  const isEdited = ({ id }: AnyRecord) => edit.records.has(id);
  const place = (record: AnyRecord) =>
    unplaced.delete(record.id) ? (edit.records.get(record.id) ?? []) : record;

  const contents = before.map(({ records }) =>
    records.some(isEdited) ? records.flatMap(place) : records,
  );
  const added = [...unplaced.values()].filter((record) => record !== null);
  if (added.length > 0) contents.push([...(contents.pop() ?? []), ...added]);

  const after: Page[] = [];
  const written: { page: Page; text: string }[] = [];
  const replaced: Page[] = [];
  contents.forEach((content, index) => {
    const old = before[index];
    if (old?.records === content) return void after.push(old);
    if (old) replaced.push(old);
    split(content).forEach(({ records, text }, part) => {
      const number = old && part === 0 ? old.number : newNumber(edit.collection);
      const page = { collection: edit.collection, number, commit, records };
      written.push({ page, text });
      if (records.length > 0) after.push(page);
    });
  });
  return { after, written, replaced };
}
