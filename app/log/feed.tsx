import { useLocalSearchParams } from 'expo-router';
import { NutrientLog } from '@/components/NutrientLog/NutrientLog';
import { Missing } from '@/components/ui/Missing';
import { useSelect } from '@/hooks/useStore';
import { selectCrop, selectPlant } from '@/redux/selectors/records';

export default function NutrientLogRoute() {
  const params = useLocalSearchParams<{ crop?: string; plant?: string }>();
  const plant = useSelect(selectPlant, params.plant);
  const crop = useSelect(selectCrop, plant?.cropId ?? params.crop);
  if (params.plant && !plant) return <Missing what="plant" />;
  return crop ? (
    <NutrientLog crop={crop} firstPlantId={plant?.id ?? null} />
  ) : (
    <Missing what="crop" />
  );
}
