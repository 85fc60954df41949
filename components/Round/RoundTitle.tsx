import { StyleSheet, View } from 'react-native';
import { NeedWord, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Label } from '@/components/ui/Label';
import { Fill, Row } from '@/components/ui/layout';
import { colors, space } from '@/components/ui/theme';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import type { Standing } from '@/redux/selectors/status';
import { weightText } from '@/rules/input/units';
import { dotted, estimateText, wateredText } from '@/rules/watering/statusText';

/** A hint or result lies over the second line, so that no row moves. */
export function RoundTitle({ standing, advice }: { standing: Standing; advice: EntryAdvice }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { plant, history, outlook } = standing;
  const { entry, readStatus, after, hint } = advice;
  const { status, need } = entry?.weightBeforeG
    ? { status: readStatus, need: readStatus }
    : outlook;

  const estimate = outlook.estimateG !== null && estimateText(outlook, notation);
  const result = entry?.weightAfterG
    ? dotted(
        `${weightText(entry.weightAfterG, notation)} after`,
        after?.status === 'now' && 'still dry',
      )
    : null;
  const cover = hint ?? result;

  return (
    <Fill>
      <Row style={styles.title}>
        <StatusIcon status={status} need={need} size={22} />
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
          {dotted(estimate, wateredText(history, outlook, today))}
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
