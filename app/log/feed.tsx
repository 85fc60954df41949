import { useLocalSearchParams } from 'expo-router';
import { FeedingEditor } from '@/components/NutrientLog/FeedingEditor';
import { NutrientLog } from '@/components/NutrientLog/NutrientLog';
import { Missing } from '@/components/ui/Missing';
import { useLinkedRecord } from '@/hooks/useLinkedRecord';
import { useSelect } from '@/hooks/useStore';
import { selectCrop, selectFeedings } from '@/redux/selectors/records';

export default function NutrientLogRoute() {
  const params = useLocalSearchParams<{ crop?: string; plant?: string }>();
  const { plant, record } = useLinkedRecord(selectFeedings);
  const crop = useSelect(selectCrop, plant?.cropId ?? params.crop);
  if (params.plant && !plant) return <Missing what="plant" />;
  if (record === undefined) return <Missing what="feeding" />;
  if (plant && record) return <FeedingEditor plant={plant} feeding={record} />;
  if (!crop) return <Missing what="crop" />;
  return <NutrientLog crop={crop} firstPlantId={plant?.id ?? null} />;
}
