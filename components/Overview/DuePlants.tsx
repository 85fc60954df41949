import { PlantRow } from '@/components/shared/plants/PlantRow';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useSelect } from '@/hooks/useStore';
import { selectDuePlants } from '@/redux/selectors/status';
import { goHome, openWatering } from '@/utils/routes';

export function DuePlants() {
  const { now, soon, all } = useSelect(selectDuePlants);
  return (
    <Screen
      title="Needs water"
      context={`${now.length} now, ${soon.length} soon`}
      footer={
        all.length > 1 && (
          <Button
            label="Water/Weigh"
            icon="watering-can"
            tone="primary"
            onPress={() => openWatering(all)}
          />
        )
      }
    >
      <ListPage
        data={all}
        initialNumToRender={6}
        renderItem={({ item }) => <PlantRow plant={item} showsCrop />}
        ListEmptyComponent={
          <MessageCard
            icon="check-circle-outline"
            title="Nothing is due"
            text="No weighed plant needs water now or soon."
          >
            <Button label="Go to my crops" tone="primary" onPress={goHome} />
          </MessageCard>
        }
      />
    </Screen>
  );
}
