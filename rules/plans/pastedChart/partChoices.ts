import { nameKey } from '@/rules/input/fields';
import type { ChartPart } from './parts';
import type { Chart } from './readChart';
import { isStageName } from './words';

export type PartChoices = Record<number, Partial<Pick<ChartPart, 'counts' | 'name'>>>;

/** The parts as chosen, and the places of those that the grower must still decide on. */
export function settleParts({ parts: read, stages }: Chart, chosen: PartChoices) {
  const inUse = [...read.keys()].filter((at) => chosen[at]?.counts !== 'nothing');
  // Tables for soil and for coco start again at week 1, as phases do.
  const isOdd = (at: number) =>
    !stages &&
    read[at]!.counts === 'phase' &&
    !isStageName(read[at]!.name) &&
    (read[at]!.name !== '' || read.some(({ table }) => table !== read[at]!.table));
  const parts = read.map((part, at): ChartPart => {
    const isLastLeft = inUse.length === 1 && read.length > 1 && isOdd(at) && !chosen[at]?.name;
    return { ...part, ...(isLastLeft && { counts: 'cropWeeks' }), ...chosen[at] };
  });
  const open = inUse.filter((at) => !chosen[at]?.counts);
  const names = new Set(open.map((at) => nameKey(parts[at]!.name) || at));
  const isUnsure =
    inUse.length === 1
      ? open.some((at) => read[at]!.counts === 'cropWeeks' && isStageName(read[at]!.name))
      : names.size > 1 && open.some(isOdd);
  return { parts, unsureParts: isUnsure ? open : [] };
}
