import { StyleSheet, View } from 'react-native';
import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fill, Row } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { weightText } from '@/rules/input/units';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import { estimateText, wateredText } from '@/rules/watering/statusText';
import { dotted } from '@/utils/wording';

/** A result lies over the second line, so that no row moves. */
export function RoundTitle({ status, advice }: { status: PlantStatus; advice: EntryAdvice }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { plant } = status;
  const { entry, readDryness, after } = advice;
  const { dryness, need } = entry?.weightBeforeG
    ? { dryness: readDryness, need: readDryness }
    : status;

  const estimate = status.estimateG !== null && estimateText(status, notation);
  const result = entry?.weightAfterG
    ? dotted(
        `${weightText(entry.weightAfterG, notation)} after`,
        advice.countsAsFlush &&
          after?.basis === 'estimated' &&
          `${estimateText(after, notation)} once drained`,
        after?.dryness === 'now' && 'still dry',
      )
    : null;

  return (
    <Fill>
      <Row style={styles.title}>
        <StatusIcon dryness={dryness} need={need} towardCheck={status.towardCheck} size={22} />
        <Label kind="name">{plant.name}</Label>
        {need !== 'unknown' && (
          <Label kind="small" style={styles.whole}>
            <NeedWord need={need} />
          </Label>
        )}
      </Row>
      <View>
        <Label
          aria-hidden={result !== null}
          kind="caption"
          style={result !== null && styles.covered}
        >
          {dotted(estimate, wateredText(status, today))}
        </Label>
        {result && (
          <Label kind="caption" style={styles.cover}>
            {result}
          </Label>
        )}
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.s - 2 },
  whole: { flexShrink: 0 },
  covered: { opacity: 0 },
  cover: { position: 'absolute' },
});
