import { weakMapMemoize } from '@reduxjs/toolkit';
import { recordsIn, type Garden } from '@/db/garden';
import { findSpecies } from '@/db/guide';
import { bottleOf } from '@/rules/plans/ownFeed';
import { growersNames } from '@/rules/plans/standardCopy';
import type { DoseRow } from '@/types/records';
import type { RootState } from '../store';
import { selectProduct, selectSettings } from './records';

export function growersNamesIn(garden: Garden, standardPlan: readonly DoseRow[]) {
  const copies = recordsIn(garden, 'plans').flatMap(({ id, sourceSpeciesKey }) => {
    const source = findSpecies(sourceSpeciesKey);
    return source ? { ...source, rows: recordsIn(garden, 'planRows', id) } : [];
  });
  return growersNames(standardPlan, recordsIn(garden, 'products'), copies);
}

const bottleOnce = weakMapMemoize(bottleOf);

export const selectRememberedBottle = (state: RootState) =>
  bottleOnce(selectProduct(state, selectSettings(state).ownFeedId));
