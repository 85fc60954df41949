import { useMemo } from 'react';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useSelect } from '@/hooks/useStore';
import { selectFeedings, selectWaterings } from '@/redux/selectors/records';
import { latestLogs } from '@/rules/crops/timeline';
import { LogRow } from './LogRow';

export function History({ plant }: PlantScreenProps) {
  const waterings = useSelect(selectWaterings, plant.id);
  const feedings = useSelect(selectFeedings, plant.id);
  const logs = useMemo(() => latestLogs(waterings, feedings).reverse(), [waterings, feedings]);
  return (
    <Screen title="History" context={`${plant.name} · newest first`}>
      <ListPage
        data={logs}
        renderItem={({ item }) => <LogRow logged={item} thresholdG={plant.dryThresholdG} />}
        ListEmptyComponent={
          <MessageCard
            icon="history"
            title="No entries"
            text="Go back and log a watering or a weight."
          />
        }
      />
    </Screen>
  );
}
