import { Linking } from 'react-native';
import { DateField } from '@/components/shared/fields/DateField';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { hasNotifications } from '@/db/notifications';
import { HOW_TO_ALLOW, useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useAppSelector, useSelect } from '@/hooks/useStore';
import { selectSettings, selectToday } from '@/redux/selectors/records';
import { selectReminders } from '@/redux/selectors/reminders';
import { changeSettings } from '@/redux/thunks/settings';
import { instantText } from '@/utils/timeText';
import { showFailure } from '@/utils/toast';

function NextReminder() {
  const today = useSelect(selectToday);
  const [next] = useSelect(selectReminders);
  return (
    <Label kind="small">
      {next
        ? `Next: ${instantText(next.at, today)}. ${next.text}`
        : 'No plant is due in the next 30 days.'}
    </Label>
  );
}

function PhoneReminder() {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const switchReminder = useReminderSwitch();
  const { wantsReminder, reminderTime } = useSelect(selectSettings);
  const outcome = useAppSelector((state) => state.reminder);
  const isOn = Boolean(wantsReminder) && (outcome === 'scheduled' || outcome === 'failed');
  return (
    <Card>
      <SwitchRow
        label="Daily reminder"
        isOn={isOn}
        onChange={(wanted) => run(() => switchReminder(wanted))}
      />
      {isOn && (
        <DateField
          label="Reminder time"
          mode="time"
          value={reminderTime}
          onChange={(time) => dispatch(changeSettings({ reminderTime: time })).catch(showFailure)}
        />
      )}
      {outcome === 'off' && (
        <Label kind="small">At most one a day, and only when a plant needs water or a check.</Label>
      )}
      {outcome === 'scheduled' && <NextReminder />}
      {outcome === 'failed' && (
        <Hint text="The phone did not take the reminders, so they may be wrong or missing. The app tries again each minute while it is open." />
      )}
      {outcome === 'refused' && (
        <Hint text={`Notifications are off for this app. ${HOW_TO_ALLOW}`}>
          <Button
            label="Open the phone’s settings"
            onPress={() => run(() => Linking.openSettings())}
          />
          <Button label="No reminder" onPress={() => run(() => switchReminder(false))} />
        </Hint>
      )}
    </Card>
  );
}

export const ReminderCard = () =>
  hasNotifications ? (
    <PhoneReminder />
  ) : (
    <Card>
      <Heading>Daily reminder</Heading>
      <Label kind="small">Reminders need the phone app.</Label>
    </Card>
  );
