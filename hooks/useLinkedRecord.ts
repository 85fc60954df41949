import { useLocalSearchParams } from 'expo-router';
import { selectPlant } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { useOpeningState } from './useStore';

/** The plant that a link names, and the record of that plant that it names, if any. */
export function useLinkedRecord<Owned extends { id: string }>(
  selectOwned: (state: RootState, plantId: string | undefined) => readonly Owned[],
) {
  const params = useLocalSearchParams<{ plant?: string; id?: string }>();
  return useOpeningState((state) => ({
    plant: selectPlant(state, params.plant),
    record: params.id ? selectOwned(state, params.plant).find(({ id }) => id === params.id) : null,
  }));
}
