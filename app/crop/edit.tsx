import { useLocalSearchParams } from 'expo-router';
import { CropEditor } from '@/components/CropEditor/CropEditor';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';

export default function CropEditorRoute() {
  const { id, location } = useLocalSearchParams<{ id?: string; location?: string }>();
  const crop = useOpeningState((state) => selectCrop(state, id));
  return id && !crop ? <Missing what="crop" /> : <CropEditor crop={crop} locationId={location} />;
}
