import { useMemo } from 'react';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useSelect } from '@/hooks/useStore';
import { selectFeedings, selectPastPots, selectWaterings } from '@/redux/selectors/records';
import { pastEvents } from '@/rules/watering/pastEvents';
import { LogRow } from './LogRow';

export function History({ plant }: PlantScreenProps) {
  const waterings = useSelect(selectWaterings, plant.id);
  const feedings = useSelect(selectFeedings, plant.id);
  const pastPots = useSelect(selectPastPots, plant.id);
  const logs = useMemo(
    () => pastEvents(pastPots, waterings, feedings).reverse(),
    [pastPots, waterings, feedings],
  );
  return (
    <Screen title="History" context={`${plant.name} · newest first`}>
      <ListPage
        data={logs}
        renderItem={({ item }) => <LogRow plant={plant} event={item} />}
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
