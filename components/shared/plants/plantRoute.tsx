import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { Missing } from '@/components/ui/Missing';
import { useSelect } from '@/hooks/useStore';
import { selectCrop, selectPlant } from '@/redux/selectors/records';
import type { Crop, Plant } from '@/types/records';

export interface PlantScreenProps {
  plant: Plant;
  crop: Crop;
}

/** A route under /plant/[id]. */
export const plantRoute = (PlantScreen: ComponentType<PlantScreenProps>) =>
  function PlantRoute() {
    const plant = useSelect(selectPlant, useLocalSearchParams<{ id: string }>().id);
    const crop = useSelect(selectCrop, plant?.cropId);
    return plant && crop ? <PlantScreen plant={plant} crop={crop} /> : <Missing what="plant" />;
  };
