import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectCropFeeds } from '@/redux/selectors/feeding';
import { switchedAll, weekFeed, type FeedSwitches, type Pour } from '@/rules/plans/weekFeed';
import { dayOf } from '@/utils/days';
import { useAppSelector } from './useStore';

/** The feed that goes with a form's waterings. `at` is null for now. */
export function useWeekFeed(pours: readonly Pour[], at: number | null | undefined) {
  const [switches, setSwitches] = useState<FeedSwitches>({});
  const cropFeeds = useAppSelector(
    (state) => selectCropFeeds(state, pours, at ? dayOf(at) : undefined),
    (a, b) => a.length === b.length && a.every((item, index) => shallowEqual(item, b[index])),
  );
  return {
    ...weekFeed(cropFeeds, pours, switches),
    spansCrops: pours.some(({ plant }) => plant.cropId !== pours[0]!.plant.cropId),
    switchAll: (isOn: boolean) => setSwitches(switchedAll(cropFeeds, isOn)),
    setSwitches,
  };
}

export type WeekFeedState = ReturnType<typeof useWeekFeed>;
