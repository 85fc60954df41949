import { useState } from 'react';
import { PlantField } from '@/components/shared/plants/PlantField';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { WeightChart } from '@/components/WeightChart/WeightChart';
import { useSelect } from '@/hooks/useStore';
import { selectPlants } from '@/redux/selectors/records';
import type { Plant } from '@/types/records';
import type { TimeRange } from '@/utils/timeRange';

export function ChosenPlantChart({ range }: { range: TimeRange | undefined }) {
  const [first] = useSelect(selectPlants);
  const [plant = first, setPlant] = useState<Plant>();
  if (!plant || !range) return null;
  return (
    <>
      <Card>
        <Heading>Weight</Heading>
        <PlantField plant={plant} onChange={setPlant} />
        <WeightChart plant={plant} range={range} />
      </Card>
      <Heading>Water per crop and plant</Heading>
    </>
  );
}
