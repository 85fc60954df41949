import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { StatusCard, StatusOrMissing } from '@/components/shared/plants/StatusCard';
import { WaterButton } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { useCropActions } from '@/hooks/useCropActions';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectLocation, selectPlantsOfCrop, selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { selectOutlook } from '@/redux/selectors/status';
import { progressText } from '@/rules/crops/phases';
import type { Status } from '@/rules/watering/status';
import type { Crop } from '@/types/records';
import { dayOf } from '@/utils/days';
import { offerActions } from '@/utils/dialog';
import { openCrop, openCropEditor, openWatering } from '@/utils/routes';
import { dayText } from '@/utils/wording';

interface CropCardProps {
  crop: Crop;
  status: Status;
  lastWateredAt: number | null;
}

export const CropCard = memo(function CropCard({ crop, status, lastWateredAt }: CropCardProps) {
  const today = useSelect(selectToday);
  const location = useSelect(selectLocation, crop.locationId);
  const plants = useSelect(selectPlantsOfCrop, crop.id);
  const season = useSelect(selectSeason, crop);
  const missing = useAppSelector((state) =>
    status === 'unknown' && plants[0] ? selectOutlook(state, plants[0]).missing : null,
  );
  const { toggleArchive, askToDelete } = useCropActions();
  const lastDay = lastWateredAt === null ? null : dayOf(lastWateredAt);

  const offerMore = () =>
    offerActions(crop.name, [
      { label: 'Edit', run: () => openCropEditor(crop.id) },
      { label: crop.archived ? 'Bring back' : 'Archive', run: () => toggleArchive(crop) },
      { label: 'Delete', isDestructive: true, run: () => askToDelete(crop) },
    ]);

  return (
    <StatusCard
      status={status}
      onPress={() => openCrop(crop.id)}
      onLongPress={offerMore}
      button={
        plants.length > 0 && (
          <WaterButton name={crop.name} onPress={() => openWatering(plants, crop.id)} />
        )
      }
    >
      <Wrap style={styles.title}>
        <Label kind="name">{crop.name}</Label>
        {plants.length > 0 && <StatusOrMissing status={status} missing={missing} />}
      </Wrap>
      <Label kind="small">{progressText(season, today)}</Label>
      <Wrap style={styles.figures}>
        <Figure caption="Location" value={location?.name ?? 'None'} />
        <Figure caption="Plants" value={String(plants.length)} />
        <Figure
          caption="Watered"
          value={!lastDay ? 'Never' : lastDay === today ? 'Today' : dayText(lastDay, today)}
        />
      </Wrap>
    </StatusCard>
  );
});

const styles = StyleSheet.create({
  title: { rowGap: 0 },
  figures: { marginTop: space.xs, columnGap: space.m, rowGap: space.xs },
});
