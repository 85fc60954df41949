import { router } from 'expo-router';
import { DataCard } from '@/components/shared/backup/DataCard';
import { UnitsChoice } from '@/components/shared/UnitsChoice';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { version } from '@/package.json';
import { ReminderCard } from './ReminderCard';
import { StatusHelp } from './StatusHelp';

export function Settings() {
  return (
    <Screen title="Settings">
      <Page>
        <Card>
          <Heading>Units</Heading>
          <UnitsChoice />
          <Label kind="small">
            For pot weights and water. Each fertilizer plan has its own units.
          </Label>
        </Card>
        <ReminderCard />
        <Button
          label="Locations"
          icon="map-marker-outline"
          onPress={() => router.navigate('/locations')}
        />
        <DataCard />
        <StatusHelp />
        <Label kind="caption" color={colors.ink}>
          Version {version}
        </Label>
      </Page>
    </Screen>
  );
}
