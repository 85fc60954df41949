import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { needColors, StatusIcon } from '@/components/shared/plants/StatusIcon';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Row, Wrap } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { usePlantActions } from '@/hooks/usePlantActions';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectHistory, selectOutlook } from '@/redux/selectors/status';
import { canPutOff } from '@/rules/watering/outlook';
import { MISSING_ACTIONS, whyNoSuggestion } from '@/rules/watering/statusText';
import { openWateringLog } from '@/utils/routes';
import { CareSettings } from './CareSettings';
import { headlineOf, statusFigures } from './statusWords';

export const PlantStatus = memo(function PlantStatus({ plant, crop }: PlantScreenProps) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const history = useSelect(selectHistory, plant);
  const outlook = useSelect(selectOutlook, plant);
  const { markMoist, toggleArchive } = usePlantActions(plant);
  const { status, need, missing, dueAt } = outlook;
  const { tally } = history;
  const isGrowing = need !== 'archived';
  const [title, reason] = headlineOf(history, outlook, today);
  const weighing = missing && missing !== 'threshold' && MISSING_ACTIONS[missing];

  return (
    <Card>
      <Row style={styles.top}>
        <StatusIcon status={status} need={need} size={48} />
        <Fill>
          <Label kind="figure" color={needColors[need]}>
            {title}
          </Label>
          <Label kind="small">{reason}</Label>
          <FeedLabel crop={crop} plant={plant} />
        </Fill>
      </Row>
      {(weighing || canPutOff(outlook)) && (
        <Wrap>
          {canPutOff(outlook) && (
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
        {statusFigures(history, outlook, notation, today).map(([caption, value]) => (
          <Figure key={caption} caption={caption} value={value} style={styles.figure} />
        ))}
      </Wrap>
      {isGrowing && dueAt === null && (tally.weighing || weighing) && (
        <Label kind="small">{whyNoSuggestion(tally)}</Label>
      )}
      {isGrowing && (
        <CareSettings plant={plant} history={history} rhythmDays={outlook.rhythmDays} />
      )}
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
