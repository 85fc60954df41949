import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { colors, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectLogSummary, selectStatus } from '@/redux/selectors/status';
import { roughWeightText, waterText, weightText } from '@/rules/input/units';
import { judgeEntry } from '@/rules/watering/entryAdvice';
import { NEED_WORDS } from '@/rules/watering/statusText';
import type { Plant, WateringEvent } from '@/types/records';

interface EntryFiguresProps {
  plant: Plant;
  entry: WateringEvent;
  isAhead: boolean;
}

export function EntryFigures({ plant, entry, isAhead }: EntryFiguresProps) {
  const notation = useNotation();
  const { log } = useSelect(selectLogSummary, plant);
  const isArchived = useAppSelector((state) => selectStatus(state, plant).need === 'archived');
  const judged = useMemo(() => judgeEntry(log, entry), [log, entry]);
  const { weightBeforeG, waterMl, weightAfterG, note, isFlush } = entry;
  const { dryness } = judged;
  const flushWord = isFlush ? 'Flush' : 'Counted as a flush';
  const flush = judged.isFlush ? flushWord : isFlush === false && 'It stayed in';
  const word = dryness === 'unknown' || isArchived || isAhead ? '' : ` · ${NEED_WORDS[dryness]}`;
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
      {flush && !isAhead && (
        <Label kind="small" color={isFlush === undefined ? colors.amberInk : undefined}>
          {flush}
          {judged.drainedG && `: ≈ ${roughWeightText(judged.drainedG, notation)} once drained`}
        </Label>
      )}
      {note ? <Label kind="small">{note}</Label> : null}
    </>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: space.l, rowGap: 2 } });
