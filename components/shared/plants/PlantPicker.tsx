import { Picker } from '@/components/ui/Picker';
import type { SheetProps } from '@/components/ui/Sheet';
import { useOpeningState } from '@/hooks/useStore';
import { selectCrops, selectPlantsOfCrop } from '@/redux/selectors/records';
import type { Plant } from '@/types/records';

interface PlantPickerProps extends SheetProps {
  selectedId?: string;
  hiddenIds?: readonly string[];
  onPick(plant: Plant): void;
}

export function PlantPicker({ selectedId, hiddenIds = [], onPick, ...sheet }: PlantPickerProps) {
  const plants = useOpeningState((state) =>
    selectCrops(state)
      .flatMap((crop) =>
        selectPlantsOfCrop(state, crop.id).map((plant) => ({
          plant,
          crop,
          isArchived: plant.archived || crop.archived,
        })),
      )
      .sort((a, b) => Number(a.isArchived) - Number(b.isArchived)),
  );
  const options = plants
    .filter(({ plant }) => !hiddenIds.includes(plant.id))
    .map(({ plant, crop, isArchived }) => ({
      key: plant.id,
      title: plant.name,
      detail: isArchived ? `${crop.name} · Archived` : crop.name,
      isSelected: plant.id === selectedId,
      onPick: () => onPick(plant),
    }));
  return <Picker {...sheet} options={options} emptyText="No plants to choose from." />;
}
