import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectCropDay, selectFeedState } from '@/redux/selectors/feeding';
import { selectCrop } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { switchedAll, weekFeed, type FeedSwitches, type Pour } from '@/rules/plans/weekFeed';
import { dayOf } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { useAppSelector } from './useStore';

function selectCropFeeds(state: RootState, pours: readonly Pour[], day: string | undefined) {
  const plants = pours.map(({ plant }) => plant);
  return [...groupBy(plants, (plant) => plant.cropId)].flatMap(([cropId, own]) => {
    const crop = selectCrop(state, cropId);
    const fed = crop && selectFeedState(state, crop, own, day);
    return fed ? { ...selectCropDay(state, crop, day)!, ...fed } : [];
  });
}

/** The feed that goes with a form's waterings. `at` is null for now. */
export function useWeekFeed(pours: readonly Pour[], at: number | null | undefined) {
  const [switches, setSwitches] = useState<FeedSwitches>({});
  const living = pours.filter(({ plant }) => !plant.archived);
  const cropFeeds = useAppSelector(
    (state) => selectCropFeeds(state, living, at ? dayOf(at) : undefined),
    (a, b) => a.length === b.length && a.every((item, index) => shallowEqual(item, b[index])),
  );
  return {
    ...weekFeed(cropFeeds, living, switches),
    spansCrops: pours.some(({ plant }) => plant.cropId !== pours[0]!.plant.cropId),
    switchAll: (isOn: boolean) => setSwitches(switchedAll(cropFeeds, isOn)),
    setSwitches,
  };
}

export type WeekFeedState = ReturnType<typeof useWeekFeed>;
