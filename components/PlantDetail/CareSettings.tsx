import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Fields, layout, Row } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { LogSummary } from '@/rules/watering/logSummary';
import { MISSING_ACTIONS, rhythmText } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { capitalise } from '@/utils/wording';
import { RhythmEditor } from './RhythmEditor';
import { ThresholdEditor } from './ThresholdEditor';

const Setting = ({ caption, value, ...tap }: TapProps & { caption: string; value: string }) => (
  <Tap aria-label={`${caption}: ${value}`} {...tap} style={layout.fill}>
    <Label kind="caption">{caption}</Label>
    <Row style={styles.value}>
      <Label kind="strong" color={colors.leafInk}>
        {capitalise(value)}
      </Label>
      <Icon name="pencil-outline" size={16} color={colors.leafInk} />
    </Row>
  </Tap>
);

interface CareSettingsProps {
  plant: Plant;
  summary: LogSummary;
  rhythmDays: number | null;
}

/** What a plant's status goes by, each edited in place. */
export function CareSettings({ plant, summary, rhythmDays }: CareSettingsProps) {
  const notation = useNotation();
  const [editing, setEditing] = useState<'threshold' | 'rhythm'>();
  const editor = { plant, summary, onDone: () => setEditing(undefined) };
  if (editing === 'threshold') return <ThresholdEditor {...editor} />;
  if (editing === 'rhythm') return <RhythmEditor {...editor} />;

  const { thresholdG } = summary.pot;
  const offer = MISSING_ACTIONS.threshold;
  const threshold =
    thresholdG === null
      ? { caption: 'With a scale', value: offer, 'aria-label': offer }
      : { caption: 'Dry threshold', value: weightText(thresholdG, notation) };
  return (
    <Fields style={layout.divided}>
      <Setting
        caption="Rhythm"
        value={rhythmText(rhythmDays)}
        onPress={() => setEditing('rhythm')}
      />
      <Setting {...threshold} onPress={() => setEditing('threshold')} />
    </Fields>
  );
}

const styles = StyleSheet.create({ value: { gap: space.xs } });
