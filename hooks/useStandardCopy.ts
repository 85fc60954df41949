import { bottleDraft } from '@/rules/plans/bottleForm';
import type { StandardChoice } from '@/rules/plans/planChoice';
import { openStandardCopy } from '@/utils/planRoutes';
import { useNotation } from './useNotation';

/** Opens the Plan Editor on a copy of a standard plan. */
export function useStandardCopy() {
  const notation = useNotation();
  return ({ key, growthStart, ownFeed }: StandardChoice) =>
    openStandardCopy(key, growthStart, ownFeed && bottleDraft(ownFeed, notation));
}
