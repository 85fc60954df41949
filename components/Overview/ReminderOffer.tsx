import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, layout } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { hasNotifications } from '@/db/notifications';
import { HOW_TO_ALLOW, useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppSelector } from '@/hooks/useStore';
import { selectOffersReminder } from '@/redux/selectors/reminders';
import { Refusal } from '@/utils/refusal';
import { showDone } from '@/utils/toast';

export function ReminderOffer() {
  const run = useSingleRun();
  const switchReminder = useReminderSwitch();
  const isOffered = useAppSelector((state) => hasNotifications && selectOffersReminder(state));
  if (!isOffered) return null;

  async function turnOn() {
    if (await switchReminder(true)) return showDone('Daily reminder on. Its time is in Settings');
    throw new Refusal('Notifications are off for this app', { advice: HOW_TO_ALLOW });
  }

  return (
    <Card style={[layout.row, styles.line]}>
      <Icon name="bell-outline" />
      <Label kind="strong" style={layout.fill}>
        Get a daily reminder?
      </Label>
      <Button label="Turn on" tone="quiet" onPress={() => run(turnOn)} />
      <IconButton
        label="No reminder"
        icon="close"
        tone="quiet"
        onPress={() => run(() => switchReminder(false))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 0, paddingRight: space.xs } });
