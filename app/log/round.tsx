import { useLocalSearchParams } from 'expo-router';
import { Round } from '@/components/Round/Round';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectCrop, selectPlantsOfCrop } from '@/redux/selectors/records';
import { selectDuePlants } from '@/redux/selectors/status';

export default function RoundRoute() {
  const { crop } = useLocalSearchParams<{ crop?: string }>();
  const { name, plants } = useOpeningState((state) =>
    crop
      ? { name: selectCrop(state, crop)?.name, plants: selectPlantsOfCrop(state, crop) }
      : { name: 'Plants that need water', plants: selectDuePlants(state).all },
  );
  return name && plants.length > 0 ? (
    <Round name={name} plants={plants} />
  ) : (
    <Missing what="round" />
  );
}
