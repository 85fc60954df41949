import { put, recordsIn } from '@/db/garden';
import type { Settings } from '@/types/records';
import { DEFAULT_SETTINGS } from '../selectors/records';
import type { AppThunk } from '../store';

export const changeSettings =
  (patch: Partial<Settings>): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      put('settings', { ...(recordsIn(garden, 'settings')[0] ?? DEFAULT_SETTINGS), ...patch }),
    ]);
