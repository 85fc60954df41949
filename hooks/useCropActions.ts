import { changeCrop, deleteCrop } from '@/redux/thunks/crops';
import type { Crop } from '@/types/records';
import { confirm } from '@/utils/dialog';
import { showDone } from '@/utils/toast';
import { useSingleRun } from './useSingleRun';
import { useAppDispatch } from './useStore';

export function useCropActions() {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  return {
    toggleArchive: (crop: Crop) =>
      run(async () => {
        await dispatch(changeCrop(crop.id, { archived: !crop.archived }));
        showDone(crop.archived ? `${crop.name} is back` : `${crop.name} is archived`);
      }),

    /** `runDelete` lets a form leave once the crop is gone. */
    async askToDelete(crop: Crop, runDelete = run) {
      const message = 'Its plants, logs and photos are deleted with it. This cannot be undone.';
      if (!(await confirm('Delete', { title: `Delete ${crop.name}?`, message }))) return;
      await runDelete(async () => {
        await dispatch(deleteCrop(crop.id));
        showDone(`${crop.name} is deleted`);
      });
    },
  };
}
