import type { AppThunk } from '@/redux/store';
import { hapticSaved } from '@/utils/haptics';
import { openPlanEditor } from '@/utils/planRoutes';
import { showDone } from '@/utils/toast';
import { useSingleRun } from './useSingleRun';
import { useAppDispatch } from './useStore';

/** Stores a copy of a plan, and opens it for editing. */
export function usePlanCopy() {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  return (copy: AppThunk<string>) =>
    run(async () => {
      openPlanEditor(await dispatch(copy));
      hapticSaved();
      showDone('Copied to your plans');
    });
}
