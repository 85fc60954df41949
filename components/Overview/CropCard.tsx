import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { NeedLine, StatusCard } from '@/components/shared/plants/StatusCard';
import { WaterButton } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { colors, space } from '@/components/ui/theme';
import { useCropActions } from '@/hooks/useCropActions';
import { useSelect } from '@/hooks/useStore';
import { selectProgress } from '@/redux/selectors/feeding';
import { selectLocation, selectToday } from '@/redux/selectors/records';
import { selectGrowingPlants, type CropSummary } from '@/redux/selectors/status';
import { cropWords, worstOf } from '@/rules/watering/cropStatus';
import { nextText, offerText } from '@/rules/watering/statusText';
import { dayOf } from '@/utils/days';
import { offerActions } from '@/utils/dialog';
import { openCrop, openCropEditor, openWatering } from '@/utils/routes';
import { dayText } from '@/utils/wording';

export const CropCard = memo(function CropCard({ crop, plants, lastWateredAt }: CropSummary) {
  const today = useSelect(selectToday);
  const location = useSelect(selectLocation, crop.locationId);
  const growing = useSelect(selectGrowingPlants, crop.id);
  const progress = useSelect(selectProgress, crop);
  const { toggleArchive, askToDelete } = useCropActions();
  const lastDay = lastWateredAt === null ? null : dayOf(lastWateredAt);
  const worst = worstOf(plants);
  const { counted, due } = cropWords(plants);

  const offerMore = () =>
    offerActions(crop.name, [
      { label: 'Edit', run: () => openCropEditor(crop.id) },
      { label: crop.archived ? 'Bring back' : 'Archive', run: () => toggleArchive(crop) },
      { label: 'Delete', isDestructive: true, run: () => askToDelete(crop) },
    ]);

  return (
    <StatusCard
      status={worst}
      onPress={() => openCrop(crop.id)}
      onLongPress={offerMore}
      button={
        growing.length > 0 &&
        !crop.archived && (
          <WaterButton name={crop.name} onPress={() => openWatering(growing, crop.id)} />
        )
      }
    >
      <Wrap style={styles.line}>
        <Label kind="name">{crop.name}</Label>
        {worst && (
          // The day of an OK plant would speak for unknown ones too.
          <NeedLine
            status={worst}
            word={counted}
            when={counted && !due ? null : nextText(worst)}
            offer={offerText(worst)}
          />
        )}
      </Wrap>
      {due && (
        <Label kind="small" color={colors.ink} numberOfLines={3}>
          {due}
        </Label>
      )}
      <Wrap style={styles.line}>
        <Label kind="small">{progress}</Label>
        <FeedLabel crop={crop} />
      </Wrap>
      <Wrap style={styles.figures}>
        <Figure caption="Location" value={location?.name ?? 'None'} />
        <Figure caption="Plants" value={String(growing.length)} />
        {growing.length > 0 && (
          <Figure
            caption="Watered"
            value={!lastDay ? 'Never' : lastDay === today ? 'Today' : dayText(lastDay, today)}
          />
        )}
      </Wrap>
    </StatusCard>
  );
});

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  figures: { marginTop: space.xs, columnGap: space.m, rowGap: space.xs },
});
