import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Card, Fill, Row, Wrap } from '@/components/ui/layout';
import { space, statusColors } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectOutlook, selectPot } from '@/redux/selectors/status';
import { weightText } from '@/rules/input/units';
import { STATUS_WORDS } from '@/rules/watering/status';
import {
  estimateText,
  MISSING_ACTIONS,
  MISSING_REASONS,
  timingText,
  whyNoSuggestion,
} from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { openWateringLog } from '@/utils/routes';
import { instantText } from '@/utils/timeText';
import { capitalise, relativeDayText } from '@/utils/wording';
import { ThresholdEditor } from './ThresholdEditor';

export function PlantStatus({ plant }: { plant: Plant }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const pot = useSelect(selectPot, plant);
  const outlook = useSelect(selectOutlook, plant);
  const [isEditing, setIsEditing] = useState(false);
  const { status, missing } = outlook;
  const { lastWeighing, lastWatering, dailyLossG, dueAt, thresholdG } = pot;

  const figures = {
    'Estimated weight': estimateText(outlook, notation),
    'Last weight': lastWeighing?.weightBeforeG
      ? `${weightText(lastWeighing.weightBeforeG, notation)}, ${relativeDayText(lastWeighing.at, today)}`
      : 'None',
    'Last watered': lastWatering ? capitalise(relativeDayText(lastWatering.at, today)) : 'Never',
    'Daily loss': dailyLossG === null ? 'Not known yet' : weightText(dailyLossG, notation),
  };

  return (
    <Card>
      <Row style={styles.top}>
        <StatusIcon status={status} size={48} />
        <Fill>
          <Label kind="figure" color={statusColors[status]}>
            {STATUS_WORDS[status]}
          </Label>
          <Label kind="small">
            {missing ? MISSING_REASONS[missing] : capitalise(timingText(pot, outlook, today))}
          </Label>
        </Fill>
      </Row>
      {missing && missing !== 'threshold' && (
        <Button
          label={MISSING_ACTIONS[missing]}
          icon="scale"
          onPress={() => openWateringLog(plant.id)}
        />
      )}
      <Wrap style={styles.figures}>
        {Object.entries(figures).map(([caption, value]) => (
          <Figure key={caption} caption={caption} value={value} style={styles.figure} />
        ))}
      </Wrap>
      {dueAt === null ? (
        <Label kind="small">{whyNoSuggestion(pot)}</Label>
      ) : (
        <Figure caption="Suggested next watering" value={instantText(dueAt, today)} />
      )}
      {thresholdG === null || isEditing ? (
        <ThresholdEditor
          key={thresholdG}
          plant={plant}
          weightG={lastWeighing?.weightBeforeG}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <Button
          label={`Dry threshold: ${weightText(thresholdG, notation)}`}
          icon="pencil-outline"
          onPress={() => setIsEditing(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
