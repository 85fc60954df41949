import { put } from '@/db/garden';
import type { Settings } from '@/types/records';
import { settingsIn } from '../selectors/records';
import type { AppThunk } from '../store';

export const changeSettings =
  (patch: Partial<Settings>): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [put('settings', { ...settingsIn(garden), ...patch })]);
