import { memo, useMemo, useState } from 'react';
import { Choices } from '@/components/ui/Chip';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { WeightChart } from '@/components/WeightChart/WeightChart';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectNow, selectWaterings } from '@/redux/selectors/records';
import { selectPot } from '@/redux/selectors/status';
import { recentRange } from '@/rules/watering/weightSeries';
import type { Plant } from '@/types/records';

const RANGES = [
  { label: '2 weeks', value: 14 },
  { label: '3 months', value: 91 },
  { label: 'All', value: Infinity },
];

export const PlantChart = memo(function PlantChart({ plant }: { plant: Plant }) {
  const now = useSelect(selectNow);
  const pot = useSelect(selectPot, plant);
  const firstAt = useAppSelector(
    (state) => selectWaterings(state, plant.id).find((entry) => entry.weightBeforeG)?.at,
  );
  const [days, setDays] = useState(14);
  const range = useMemo(
    () => recentRange(pot, firstAt ?? now, now, days),
    [pot, firstAt, now, days],
  );
  return (
    <Card>
      <Heading>Weight</Heading>
      <WeightChart plant={plant} range={range} />
      {firstAt !== undefined && (
        <Choices label="Chart range" options={RANGES} value={days} onChange={setDays} />
      )}
    </Card>
  );
});
