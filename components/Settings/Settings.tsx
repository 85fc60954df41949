import { router } from 'expo-router';
import { DATA_WARNING } from '@/components/shared/dataWarning';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch } from '@/hooks/useStore';
import { version } from '@/package.json';
import { changeSettings } from '@/redux/thunks/settings';
import { showFailure } from '@/utils/toast';
import { StatusHelp } from './StatusHelp';

const UNITS = [
  { label: 'g / ml', value: 'metric' },
  { label: 'oz / fl oz', value: 'imperial' },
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
        <StatusHelp />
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
