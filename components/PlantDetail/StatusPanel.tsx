import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { DryHint } from '@/components/shared/guide/DryHint';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { needColors, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { usePlantActions } from '@/hooks/usePlantActions';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectStatus } from '@/redux/selectors/status';
import { canPutOff } from '@/rules/watering/plantStatus';
import {
  doubtsThreshold,
  MISSING_ACTIONS,
  THRESHOLD_DOUBT,
  whyNoSuggestion,
} from '@/rules/watering/statusText';
import { openWateringLog } from '@/utils/routes';
import { CareSettings } from './CareSettings';
import { headlineOf, statusFigures } from './statusWords';

export const StatusPanel = memo(function StatusPanel({ plant, crop }: PlantScreenProps) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const status = useSelect(selectStatus, plant);
  const { markMoist, toggleArchive } = usePlantActions(plant);
  const { summary, dryness, need, missing, dueAt } = status;
  const isGrowing = need !== 'archived';
  const [title, reason] = headlineOf(status, today);
  const weighing = missing && missing !== 'threshold' && MISSING_ACTIONS[missing];

  return (
    <Card>
      <Row style={styles.top}>
        <StatusIcon dryness={dryness} need={need} towardCheck={status.towardCheck} size={48} />
        <Fill>
          <Label kind="figure" color={needColors[need]}>
            {title}
          </Label>
          <Label kind="small">{reason}</Label>
          <FeedLabel crop={crop} plant={plant} />
        </Fill>
      </Row>
      {doubtsThreshold(status) && (
        <Hint
          text={`${THRESHOLD_DOUBT}: the last three waterings began at over twice that weight. If the pot is new, tap Repotted.`}
        />
      )}
      {isGrowing && <DryHint speciesKey={plant.speciesKey} />}
      {(weighing || canPutOff(status)) && (
        <Wrap>
          {canPutOff(status) && (
            <Button
              label="Still moist"
              icon="water-check"
              onPress={markMoist}
              style={layout.grow}
            />
          )}
          {weighing && (
            <Button
              label={weighing}
              icon="scale"
              onPress={() => openWateringLog(plant.id)}
              style={layout.grow}
            />
          )}
        </Wrap>
      )}
      <Wrap style={styles.figures}>
        {statusFigures(status, notation, today).map(([caption, value]) => (
          <Figure key={caption} caption={caption} value={value} style={styles.figure} />
        ))}
      </Wrap>
      {isGrowing && dueAt === null && (summary.weighing || weighing) && (
        <Label kind="small">{whyNoSuggestion(summary)}</Label>
      )}
      {isGrowing && <CareSettings plant={plant} summary={summary} rhythmDays={status.rhythmDays} />}
      {plant.archived && (
        <Button label="Bring back" icon="archive-outline" onPress={toggleArchive} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { gap: space.m },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
