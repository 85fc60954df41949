import { memo, useMemo, useState } from 'react';
import { WeightChart } from '@/components/shared/weightChart/WeightChart';
import { Choices } from '@/components/ui/Chip';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectNow } from '@/redux/selectors/records';
import { selectLogSummary, selectStatus } from '@/redux/selectors/status';
import { recentRange } from '@/rules/watering/chartAxes';
import type { Plant } from '@/types/records';

const RANGES = [
  { label: '2 weeks', value: 14 },
  { label: '3 months', value: 91 },
  { label: 'All', value: Infinity },
];

export const PlantChart = memo(function PlantChart({ plant }: { plant: Plant }) {
  const now = useSelect(selectNow);
  const { entries } = useSelect(selectLogSummary, plant).log;
  const { dueAt } = useSelect(selectStatus, plant);
  const firstAt = useMemo(() => entries.find((entry) => entry.weightBeforeG)?.at, [entries]);
  const [days, setDays] = useState(14);
  const range = useMemo(
    () => recentRange(dueAt, Math.min(firstAt ?? now, now), now, days),
    [dueAt, firstAt, now, days],
  );
  if (firstAt === undefined) return null;
  return (
    <Card>
      <Heading>Weight</Heading>
      <WeightChart plant={plant} range={range} />
      <Choices label="Chart range" options={RANGES} value={days} onChange={setDays} />
    </Card>
  );
});
