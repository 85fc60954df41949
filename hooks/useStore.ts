import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, RootState } from '@/redux/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useSelect = <Args extends unknown[], Result>(
  selector: (state: RootState, ...args: Args) => Result,
  ...args: Args
) => useAppSelector((state) => selector(state, ...args));

/** The state as the screen opened. A form starts from it, and does not shift under the grower. */
export function useOpeningState<Result>(read: (state: RootState) => Result) {
  const store = useStore<RootState>();
  return useState(() => read(store.getState()))[0];
}
