import { useLocalSearchParams } from 'expo-router';
import { CropEditor } from '@/components/CropEditor/CropEditor';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';

export default function CropEditorRoute() {
  const { id, again, location } = useLocalSearchParams<{
    id?: string;
    again?: string;
    location?: string;
  }>();
  const crop = useOpeningState((state) => selectCrop(state, id ?? again));
  if ((id || again) && !crop) return <Missing what="crop" />;
  return id ? <CropEditor crop={crop} /> : <CropEditor model={crop} locationId={location} />;
}
