import { DATA_WARNING } from '@/components/shared/dataWarning';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/Notice';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/records';
import { damageNoted } from '@/redux/startupSlice';
import { changeSettings } from '@/redux/thunks/settings';

export function StartupNotices() {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const noticeSeen = useAppSelector((state) => selectSettings(state).noticeSeen);
  const showsDamage = useAppSelector(
    ({ startup }) => startup.stage === 'open' && startup.showsDamage,
  );

  if (showsDamage) {
    return (
      <MessageCard
        icon="database-alert"
        title="Some saved data was damaged"
        text="It has been set aside, not erased. All that could be read is here, so check your records."
      >
        <Button label="Got it" onPress={() => dispatch(damageNoted())} />
      </MessageCard>
    );
  }
  if (noticeSeen) return null;
  return (
    <MessageCard icon="cellphone-lock" {...DATA_WARNING}>
      <Button
        label="Got it"
        onPress={() => run(() => dispatch(changeSettings({ noticeSeen: true })))}
      />
    </MessageCard>
  );
}
