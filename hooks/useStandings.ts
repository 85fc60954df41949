import { selectNow } from '@/redux/selectors/records';
import { selectStanding } from '@/redux/selectors/status';
import type { Plant } from '@/types/records';
import { useAppSelector } from './useStore';

/** How a form's plants stand, read anew each minute. Its own save does not redraw it on the way out. */
export const useStandings = (plants: readonly Plant[]) =>
  useAppSelector(
    (state) => ({
      now: selectNow(state),
      standings: plants.map((plant) => selectStanding(state, plant)),
    }),
    (a, b) =>
      a.standings.every(
        ({ plant, minute }, index) =>
          plant === b.standings[index]?.plant && minute === b.standings[index].minute,
      ),
  );
