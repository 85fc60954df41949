import { useLocalSearchParams } from 'expo-router';
import { PlantEditor } from '@/components/PlantEditor/PlantEditor';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectPlant } from '@/redux/selectors/records';

export default function PlantEditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plant = useOpeningState((state) => selectPlant(state, id));
  return plant ? <PlantEditor plant={plant} /> : <Missing what="plant" />;
}
