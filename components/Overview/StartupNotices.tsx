import { StyleSheet } from 'react-native';
import { DATA_WARNING } from '@/components/shared/dataWarning';
import { UnitsChoice } from '@/components/shared/UnitsChoice';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/Notice';
import type { StartupNotice } from '@/db/repository';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/records';
import { noticeDismissed } from '@/redux/startupSlice';
import { changeSettings } from '@/redux/thunks/settings';
import { HOW_TO_MAKE_ROOM } from '@/utils/refusal';

const NOTICES: Record<StartupNotice, { title: string; text: string }> = {
  restored: {
    title: 'Your garden was put back',
    text: 'Saved data was damaged or lost, so the app used its second copy on this phone. Check your latest changes.',
  },
  damaged: {
    title: 'Some saved data was damaged',
    text: 'It has been set aside, not erased. All that could be read is here, so check your records.',
  },
  ownersLost: {
    title: 'Some saved data was damaged',
    text: 'All that could be read is here. Look for names that start with “Recovered”: they hold the records of what was lost, and you can rename, move or delete them.',
  },
  full: {
    title: 'Storage is full',
    text: `Your garden is all here, but nothing new can be saved. ${HOW_TO_MAKE_ROOM}`,
  },
};

export function StartupNotices() {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const noticeSeen = useAppSelector((state) => selectSettings(state).noticeSeen);
  const notice = useAppSelector(({ startup }) => startup.stage === 'open' && startup.notice);

  if (notice) {
    return (
      <MessageCard icon="database-alert" {...NOTICES[notice]}>
        <Button label="Got it" onPress={() => dispatch(noticeDismissed())} />
      </MessageCard>
    );
  }
  if (noticeSeen) return null;
  return (
    <MessageCard icon="cellphone-lock" {...DATA_WARNING}>
      <Wrap style={styles.answers}>
        <UnitsChoice />
        <Button
          label="Got it"
          onPress={() => run(() => dispatch(changeSettings({ noticeSeen: true })))}
        />
      </Wrap>
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  answers: { alignSelf: 'stretch', justifyContent: 'space-between' },
});
