import { router } from 'expo-router';
import { DATA_WARNING } from '@/components/shared/dataWarning';
import { StatusIcon, StatusWord } from '@/components/shared/plants/StatusIcon';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fill, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch } from '@/hooks/useStore';
import { version } from '@/package.json';
import { changeSettings } from '@/redux/thunks/settings';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';
import { showFailure } from '@/utils/toast';

const UNITS = [
  { label: 'g / ml', value: 'metric' },
  { label: 'oz / fl oz', value: 'imperial' },
] as const;

const MEANINGS = [
  ['now', 'The pot weighs its dry threshold or less.'],
  ['soon', 'It is at most 15% above the threshold.'],
  ['ok', 'It is more than 15% above the threshold.'],
  ['unknown', 'It has no threshold or no weight, or an OK is more than seven days old.'],
] as const;

export function Settings() {
  const dispatch = useAppDispatch();
  const { units } = useNotation();
  return (
    <Screen title="Settings">
      <Page>
        <Card>
          <Heading>Units</Heading>
          <Choices
            label="Units"
            options={UNITS}
            value={units}
            onChange={(chosen) => dispatch(changeSettings({ units: chosen })).catch(showFailure)}
          />
          <Label kind="small">
            For pot weights and water. Fertilizer is always measured in ml or g, and dosed per
            litre.
          </Label>
        </Card>
        <Button
          label="Locations"
          icon="map-marker-outline"
          onPress={() => router.navigate('/locations')}
        />
        <Card>
          <Heading>Status thresholds</Heading>
          <Label kind="small">{THRESHOLD_HELP}</Label>
          {MEANINGS.map(([status, meaning]) => (
            <Row key={status}>
              <StatusIcon status={status} />
              <Fill>
                <StatusWord status={status} />
                <Label kind="small">{meaning}</Label>
              </Fill>
            </Row>
          ))}
          <Label kind="small">
            After four weighings at least 12 hours apart, the app knows the pot’s daily loss. The
            icon then changes by itself as the pot dries.
          </Label>
        </Card>
        <Card>
          <Heading>{DATA_WARNING.title}</Heading>
          <Label kind="small">{DATA_WARNING.text}</Label>
        </Card>
        <Label kind="caption" color={colors.ink}>
          Version {version}
        </Label>
      </Page>
    </Screen>
  );
}
