import { useMemo } from 'react';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { WaterAndFeed } from '@/components/shared/plants/WaterAndFeed';
import { Button, IconButton } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectFeedings, selectWaterings } from '@/redux/selectors/records';
import { weekOn } from '@/rules/crops/phases';
import { latestLogs, upcomingEvents } from '@/rules/crops/timeline';
import { dayOf } from '@/utils/days';
import {
  openCropEditor,
  openGallery,
  openHistory,
  openNutrientLog,
  openSpecies,
  openWateringLog,
} from '@/utils/routes';
import { LogRow } from './LogRow';
import { PlantChart } from './PlantChart';
import { PlantStatus } from './PlantStatus';
import { TodayMark, UpcomingRow } from './UpcomingRow';

// Enough to see the last days, and few enough that today stays near.
const RECENT_LOGS = 5;

export function PlantDetail({ plant, crop }: PlantScreenProps) {
  const { rows, season, today } = useCropPlan(crop);
  const waterings = useSelect(selectWaterings, plant.id);
  const feedings = useSelect(selectFeedings, plant.id);
  const upcoming = useMemo(() => upcomingEvents(season, rows, today), [season, rows, today]);
  const species = findSpecies(plant.speciesKey);
  const logCount = waterings.length + feedings.length;
  const lastFeeding = feedings.at(-1);
  const fedInWeek = lastFeeding && weekOn(crop.startDate, dayOf(lastFeeding.at));

  return (
    <Screen
      title={plant.name}
      context={[crop.name, species?.commonName].filter(Boolean).join(' · ')}
      actions={
        <IconButton label="Edit" icon="pencil-outline" onPress={() => openCropEditor(crop.id)} />
      }
      footer={
        <WaterAndFeed
          onWater={() => openWateringLog(plant.id)}
          onFeed={() => openNutrientLog({ plant: plant.id })}
        />
      }
    >
      <ListPage
        data={upcoming}
        initialNumToRender={3}
        keyExtractor={({ day, title }) => day + title}
        renderItem={({ item }) => (
          <UpcomingRow
            event={item}
            today={today}
            isFed={!!item.feeding && item.feeding.week === fedInWeek}
          />
        )}
        ListHeaderComponent={
          <>
            <PlantStatus plant={plant} />
            <PlantChart plant={plant} />
            <Wrap>
              <Button
                label="Gallery"
                icon="image-multiple-outline"
                onPress={() => openGallery(plant.id)}
                style={layout.grow}
              />
              {species && (
                <Button
                  label="Guide entry"
                  icon="book-open-variant"
                  onPress={() => openSpecies(species.key)}
                  style={layout.grow}
                />
              )}
            </Wrap>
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
            {latestLogs(waterings, feedings, RECENT_LOGS).map((logged) => (
              <LogRow key={logged.id} logged={logged} thresholdG={plant.dryThresholdG} />
            ))}
            <TodayMark today={today} />
          </>
        }
      />
    </Screen>
  );
}
