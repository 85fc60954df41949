import { StyleSheet } from 'react-native';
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

/** Always two lines, whatever is typed: a hint takes the second, so that no row moves. */
export function RoundTitle({ standing, advice }: { standing: Standing; advice: EntryAdvice }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { plant, history, outlook } = standing;
  const { entry, readStatus, after, hint } = advice;
  const { status, need } = entry?.weightBeforeG
    ? { status: readStatus, need: readStatus }
    : outlook;

  function details() {
    if (entry?.weightAfterG) {
      const isDry = after?.status === 'now';
      return dotted(`${weightText(entry.weightAfterG, notation)} after`, isDry && 'still dry');
    }
    const estimate = outlook.estimateG !== null && estimateText(outlook, notation);
    return dotted(estimate, wateredText(history, outlook, today));
  }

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
      <Label
        aria-live={hint ? 'polite' : undefined}
        kind="caption"
        numberOfLines={1}
        style={hint !== null && styles.hint}
      >
        {hint ?? details()}
      </Label>
    </Fill>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.s - 2 },
  whole: { flexShrink: 0 },
  hint: { alignSelf: 'flex-start', color: colors.amberInk, backgroundColor: colors.amberPale },
});
