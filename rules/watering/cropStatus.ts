import { groupBy } from '@/utils/lists';
import { dotted, nameList } from '@/utils/wording';
import { compareStatuses, isDue, type PlantStatus } from './plantStatus';

/** A crop shows its worst plant. */
export function worstOf(plants: readonly PlantStatus[]) {
  let worst: PlantStatus | undefined;
  for (const status of plants) {
    if (!worst || compareStatuses(status, worst) < 0) worst = status;
  }
  return worst;
}

const DUE_GROUPS = [
  ['now', 'Now'],
  ['soon', 'Soon'],
  ['check', 'Check'],
] as const;

/** For a crop of several plants: a count in place of a word that would hide some, and who is due. */
export function cropWords(plants: readonly PlantStatus[]): { counted?: string; due?: string } {
  const growing = plants.filter((status) => status.need !== 'archived');
  if (plants[0] && plants.every(({ plant }) => plant.archived))
    return { counted: 'Every plant is archived' };
  if (growing.length < 2) return {};
  const { need } = worstOf(growing)!;
  const byNeed = groupBy(growing, (status) => status.need);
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
