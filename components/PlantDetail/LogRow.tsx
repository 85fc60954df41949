import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fill, layout, Wrap } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { useLogDeletion } from '@/hooks/useLogDeletion';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { selectProduct, selectToday } from '@/redux/selectors/records';
import { isFeeding, type Logged } from '@/rules/crops/timeline';
import { waterText, weightText } from '@/rules/input/units';
import { amountText } from '@/rules/plans/doseUnits';
import { STATUS_WORDS, statusOfEntry } from '@/rules/watering/status';
import type { NutrientEvent, WateringEvent } from '@/types/records';
import { offerActions } from '@/utils/dialog';
import { openEntry, openFeeding } from '@/utils/routes';
import { instantText } from '@/utils/timeText';

function EntryFigures({ entry, thresholdG }: { entry: WateringEvent; thresholdG: number | null }) {
  const notation = useNotation();
  const { weightBeforeG, waterMl, weightAfterG, note } = entry;
  const status = statusOfEntry(entry, thresholdG);
  const word = status === 'unknown' ? '' : ` · ${STATUS_WORDS[status]}`;
  return (
    <>
      <Wrap style={styles.figures}>
        {weightBeforeG !== null && (
          <Figure
            caption={waterMl ? 'Before' : 'Weight'}
            value={weightText(weightBeforeG, notation) + word}
          />
        )}
        {waterMl !== null && <Figure caption="Water" value={waterText(waterMl, notation)} />}
        {weightAfterG !== null && (
          <Figure caption="After" value={weightText(weightAfterG, notation)} />
        )}
      </Wrap>
      {note ? <Label kind="small">{note}</Label> : null}
    </>
  );
}

function FeedingFigure({ feeding }: { feeding: NutrientEvent }) {
  const product = useSelect(selectProduct, feeding.productId);
  return (
    <Figure
      caption={product?.name ?? 'Unknown product'}
      value={amountText(feeding.amount, feeding, useNotation())}
    />
  );
}

export const LogRow = memo(function LogRow({
  logged,
  thresholdG,
}: {
  logged: Logged;
  thresholdG: number | null;
}) {
  const when = instantText(logged.at, useSelect(selectToday));
  const askToDelete = useLogDeletion(useSingleRun());
  const edit = () => (isFeeding(logged) ? openFeeding : openEntry)(logged);
  const offerMore = () =>
    offerActions(when, [
      { label: 'Edit', run: edit },
      { label: 'Delete', isDestructive: true, run: () => askToDelete(logged) },
    ]);

  return (
    <Tap
      accessibilityHint="Edits this entry"
      onPress={edit}
      onLongPress={offerMore}
      style={[layout.card, layout.row, styles.row]}
    >
      <Icon
        name={
          isFeeding(logged) ? 'flask-outline' : logged.waterMl ? 'watering-can-outline' : 'scale'
        }
      />
      <Fill style={styles.lines}>
        <Label kind="caption" color={colors.ink}>
          {when}
        </Label>
        {isFeeding(logged) ? (
          <FeedingFigure feeding={logged} />
        ) : (
          <EntryFigures entry={logged} thresholdG={thresholdG} />
        )}
      </Fill>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, gap: space.m },
  lines: { gap: 2 },
  figures: { columnGap: space.l, rowGap: 2 },
});
