import { useState } from 'react';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { WaterAndFeed } from '@/components/shared/plants/WaterAndFeed';
import { Button, IconButton } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectUpcoming } from '@/redux/selectors/feeding';
import { findSpecies } from '@/redux/selectors/guide';
import {
  selectFeedings,
  selectPastPots,
  selectToday,
  selectWaterings,
} from '@/redux/selectors/records';
import { pastEvents } from '@/rules/watering/pastEvents';
import { openHistory, openNutrientLog, openPlantEditor, openWateringLog } from '@/utils/routes';
import { dotted } from '@/utils/wording';
import { LogRow } from './LogRow';
import { PlantActions } from './PlantActions';
import { PlantChart } from './PlantChart';
import { StatusPanel } from './StatusPanel';
import { TodayMark, UpcomingRow } from './UpcomingRow';

// Enough to see the last days, and few enough that today stays near.
const RECENT_LOGS = 5;
const NEXT_EVENTS = 4;

export function PlantDetail({ plant, crop }: PlantScreenProps) {
  const today = useSelect(selectToday);
  const pastPots = useSelect(selectPastPots, plant.id);
  const waterings = useSelect(selectWaterings, plant.id);
  const feedings = useSelect(selectFeedings, plant.id);
  const upcoming = useSelect(selectUpcoming, plant);
  const [showsAll, setShowsAll] = useState(false);
  const species = findSpecies(plant.speciesKey);
  const logCount = waterings.length + feedings.length;
  const isGrowing = !plant.archived && !crop.archived;
  const timeline = [
    ...pastEvents(pastPots, waterings, feedings, RECENT_LOGS).map((event) => (
      <LogRow key={event.id} plant={plant} event={event} />
    )),
    <TodayMark key="today" today={today} />,
    ...upcoming
      .slice(0, showsAll ? undefined : NEXT_EVENTS)
      .map((event) => <UpcomingRow key={event.day + event.title} event={event} today={today} />),
  ];

  return (
    <Screen
      title={plant.name}
      context={dotted(crop.name, species?.commonName)}
      actions={
        <IconButton label="Edit" icon="pencil-outline" onPress={() => openPlantEditor(plant.id)} />
      }
      footer={
        isGrowing && (
          <WaterAndFeed
            onWater={() => openWateringLog(plant.id)}
            onFeed={() => openNutrientLog({ plant: plant.id })}
          />
        )
      }
    >
      <ListPage
        data={timeline}
        renderItem={({ item }) => item}
        ListFooterComponent={
          upcoming.length > NEXT_EVENTS && !showsAll ? (
            <Button
              label="Show all that is planned"
              icon="calendar-clock-outline"
              onPress={() => setShowsAll(true)}
            />
          ) : null
        }
        ListHeaderComponent={
          <>
            <StatusPanel plant={plant} crop={crop} />
            <PlantChart plant={plant} />
            <PlantActions plant={plant} isGrowing={isGrowing} />
            <Heading>Timeline</Heading>
            {logCount === 0 && (
              <Label kind="small" color={colors.ink}>
                Nothing is logged yet. Start with Water/Weigh.
              </Label>
            )}
            {logCount > RECENT_LOGS && (
              <Button
                label={`All ${logCount} entries`}
                icon="history"
                onPress={() => openHistory(plant.id)}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
