import type { Plant } from '@/types/records';
import { groupBy } from '@/utils/lists';
import { nameList } from '@/utils/wording';
import { compareOutlooks, isDue, type Outlook } from './outlook';
import { dotted } from './statusText';

export interface PlantOutlook {
  plant: Plant;
  outlook: Outlook;
}

/** A crop shows its worst plant. */
export function worstOf(plants: readonly PlantOutlook[]) {
  let worst: Outlook | undefined;
  for (const { outlook } of plants) {
    if (!worst || compareOutlooks(outlook, worst) < 0) worst = outlook;
  }
  return worst;
}

const DUE_GROUPS = [
  ['now', 'Now'],
  ['soon', 'Soon'],
  ['check', 'Check'],
] as const;

/** For a crop of several plants: a count in place of a word that would hide some, and who is due. */
export function cropWords(plants: readonly PlantOutlook[]): { counted?: string; due?: string } {
  const growing = plants.filter(({ outlook }) => outlook.need !== 'archived');
  if (plants[0] && plants.every(({ plant }) => plant.archived))
    return { counted: 'Every plant is archived' };
  if (growing.length < 2) return {};
  const { need } = worstOf(growing)!;
  const byNeed = groupBy(growing, ({ outlook }) => outlook.need);
  const [worst, unknown] = [byNeed.get(need)!.length, byNeed.get('unknown')?.length];
  if (!isDue(need)) {
    return need === 'ok' && unknown ? { counted: `${worst} OK, ${unknown} unknown` } : {};
  }
  const names = DUE_GROUPS.map(([group, word]) => {
    const members = byNeed.get(group)?.map(({ plant }) => plant);
    return members && `${word}: ${nameList(members, members.length > 3 ? 2 : 3)}`;
  });
  return { counted: need === 'check' ? `${worst} to check` : undefined, due: dotted(...names) };
}
