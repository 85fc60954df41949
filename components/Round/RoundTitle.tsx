import { StyleSheet, View } from 'react-native';
import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fill, Row } from '@/components/ui/layout';
import { colors, space } from '@/components/ui/theme';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { weightText } from '@/rules/input/units';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import { dotted, estimateText, wateredText } from '@/rules/watering/statusText';

/** A hint or result lies over the second line, so that no row moves. */
export function RoundTitle({ status, advice }: { status: PlantStatus; advice: EntryAdvice }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { plant } = status;
  const { entry, readDryness, after, hint } = advice;
  const { dryness, need } = entry?.weightBeforeG
    ? { dryness: readDryness, need: readDryness }
    : status;

  const estimate = status.estimateG !== null && estimateText(status, notation);
  const result = entry?.weightAfterG
    ? dotted(
        `${weightText(entry.weightAfterG, notation)} after`,
        after?.dryness === 'now' && 'still dry',
      )
    : null;
  const cover = hint ?? result;

  return (
    <Fill>
      <Row style={styles.title}>
        <StatusIcon dryness={dryness} need={need} size={22} />
        <Label kind="name" numberOfLines={1}>
          {plant.name}
        </Label>
        {need !== 'unknown' && (
          <Label kind="small" style={styles.whole}>
            <NeedWord need={need} />
          </Label>
        )}
      </Row>
      <View>
        <Label aria-hidden={cover !== null} kind="caption" style={cover !== null && styles.covered}>
          {dotted(estimate, wateredText(status, today))}
        </Label>
        {cover !== null && (
          <Label
            aria-live={hint ? 'polite' : undefined}
            kind="caption"
            style={[styles.cover, hint !== null && styles.hint]}
          >
            {cover}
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
  cover: { position: 'absolute', maxHeight: '100%', overflow: 'hidden' },
  hint: { color: colors.amberInk, backgroundColor: colors.amberPale },
});
