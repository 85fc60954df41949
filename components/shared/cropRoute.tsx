import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { Missing } from '@/components/ui/Missing';
import { useSelect } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';
import type { Crop } from '@/types/records';

/** The route of a screen for the crop that the link names. */
export const cropRoute = (CropScreen: ComponentType<{ crop: Crop }>) =>
  function CropRoute() {
    const crop = useSelect(selectCrop, useLocalSearchParams<{ id: string }>().id);
    return crop ? <CropScreen crop={crop} /> : <Missing what="crop" />;
  };
