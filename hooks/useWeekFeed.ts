import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectCropFeeds } from '@/redux/selectors/feeding';
import { selectToday } from '@/redux/selectors/records';
import { switchedAll, weekFeed, type FeedSwitches, type Pour } from '@/rules/plans/weekFeed';
import { dayOf } from '@/utils/days';
import { useAppSelector, useSelect } from './useStore';

/** The feed that goes with a form's waterings. `at` is null for now. For a flush it starts off. */
export function useWeekFeed(
  pours: readonly Pour[],
  at: number | null | undefined,
  isFlush = false,
) {
  const plain = useState<FeedSwitches>({});
  const flushed = useState<FeedSwitches>({});
  const [switches, setSwitches] = isFlush ? flushed : plain;
  const today = useSelect(selectToday);
  const day = at ? dayOf(at) : today;
  const cropFeeds = useAppSelector((state) => selectCropFeeds(state, pours, day), shallowEqual);
  return {
    ...weekFeed(cropFeeds, pours, { ...(isFlush && switchedAll(cropFeeds, false)), ...switches }),
    day,
    cropIds: [...new Set(pours.map(({ plant }) => plant.cropId))],
    switchAll: (isOn: boolean) => setSwitches(switchedAll(cropFeeds, isOn)),
    setSwitches,
  };
}

export type WeekFeedState = ReturnType<typeof useWeekFeed>;
