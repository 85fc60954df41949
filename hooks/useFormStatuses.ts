import { selectNow } from '@/redux/selectors/records';
import { selectStatus } from '@/redux/selectors/status';
import type { Plant } from '@/types/records';
import { MINUTE_MS } from '@/utils/days';
import { useAppSelector } from './useStore';

/** A form's plants, read anew each minute. Its own save must not make what is typed look like a second entry. */
export const useFormStatuses = (plants: readonly Plant[]) =>
  useAppSelector(
    (state) => ({
      now: selectNow(state),
      statuses: plants.map((plant) => selectStatus(state, plant)),
    }),
    (a, b) =>
      Math.floor(a.now / MINUTE_MS) === Math.floor(b.now / MINUTE_MS) &&
      a.statuses.every(({ plant }, index) => plant === b.statuses[index]?.plant),
  );
