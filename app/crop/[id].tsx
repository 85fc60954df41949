import { useLocalSearchParams } from 'expo-router';
import { CropDetail } from '@/components/CropDetail/CropDetail';
import { Missing } from '@/components/ui/Missing';
import { useSelect } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';

export default function CropRoute() {
  const crop = useSelect(selectCrop, useLocalSearchParams<{ id: string }>().id);
  return crop ? <CropDetail crop={crop} /> : <Missing what="crop" />;
}
