import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fill, layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { useLogDeletion } from '@/hooks/useLogDeletion';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectNow, selectToday } from '@/redux/selectors/records';
import { isFeeding } from '@/rules/crops/timeline';
import { weightText } from '@/rules/input/units';
import { isRepot, timeOfEvent, type PastEvent } from '@/rules/watering/pastEvents';
import type { PastPot, Plant } from '@/types/records';
import { offerActions } from '@/utils/dialog';
import { openEntry, openFeeding } from '@/utils/routes';
import { instantText } from '@/utils/timeText';
import { EntryFigures } from './EntryFigures';
import { FeedingFigures } from './FeedingFigures';

function RepotFigure({ pot: { dryThresholdG } }: { pot: PastPot }) {
  const notation = useNotation();
  return (
    <>
      <Label kind="strong">New pot</Label>
      {dryThresholdG !== null && (
        <Label kind="small">The one before was dry at {weightText(dryThresholdG, notation)}.</Label>
      )}
    </>
  );
}

function partsOf(event: PastEvent, plant: Plant, isAhead: boolean) {
  if (isRepot(event)) return { icon: 'shovel', figures: <RepotFigure pot={event} /> } as const;
  if (isFeeding(event)) {
    const figures = <FeedingFigures plant={plant} feeding={event} />;
    return { icon: 'flask-outline', figures, edit: () => openFeeding(event) } as const;
  }
  return {
    icon: event.waterMl ? 'watering-can-outline' : 'scale',
    figures: <EntryFigures plant={plant} entry={event} isAhead={isAhead} />,
    edit: () => openEntry(event),
  } as const;
}

export const LogRow = memo(function LogRow({ plant, event }: { plant: Plant; event: PastEvent }) {
  const at = timeOfEvent(event);
  const when = instantText(at, useSelect(selectToday));
  const isAhead = useAppSelector((state) => at > selectNow(state));
  const askToDelete = useLogDeletion(useSingleRun());
  const { icon, figures, edit } = partsOf(event, plant, isAhead);
  const offerMore = () =>
    offerActions(when, [
      ...(edit ? [{ label: 'Edit', run: edit }] : []),
      { label: 'Delete', isDestructive: true, run: () => askToDelete(event) },
    ]);

  return (
    <Tap
      accessibilityHint={edit && 'Edits this entry'}
      onPress={edit ?? offerMore}
      onLongPress={offerMore}
      style={[layout.card, layout.row, styles.row]}
    >
      <Icon name={icon} />
      <Fill style={styles.lines}>
        <Label kind="caption" color={colors.ink}>
          {when}
        </Label>
        {figures}
        {isAhead && (
          <Label kind="small" color={colors.amberInk}>
            Ahead of the clock, so it does not count yet. Check its date.
          </Label>
        )}
      </Fill>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, gap: space.m },
  lines: { gap: 2 },
});
