import { PlantField } from '@/components/shared/plants/PlantField';
import { WeightChart } from '@/components/shared/weightChart/WeightChart';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectCrop } from '@/redux/selectors/records';
import type { Plant } from '@/types/records';
import type { TimeRange } from '@/utils/timeRange';

interface ChosenPlantChartProps {
  plant: Plant;
  range: TimeRange;
  onChoose(plant: Plant): void;
}

export function ChosenPlantChart({ plant, range, onChoose }: ChosenPlantChartProps) {
  const crop = useSelect(selectCrop, plant.cropId);
  return (
    <Card>
      <Heading>Weight</Heading>
      <PlantField plant={plant} onChange={onChoose} />
      {(plant.archived || crop?.archived) && <Label kind="small">This plant is archived.</Label>}
      <WeightChart plant={plant} range={range} />
    </Card>
  );
}
