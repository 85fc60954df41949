import { weakMapMemoize } from '@reduxjs/toolkit';
import { bottleOf } from '@/rules/plans/ownFeed';
import type { RootState } from '../store';
import { selectProduct, selectSettings } from './records';

const bottleOnce = weakMapMemoize(bottleOf);

export const selectRememberedBottle = (state: RootState) =>
  bottleOnce(selectProduct(state, selectSettings(state).ownFeedId));
