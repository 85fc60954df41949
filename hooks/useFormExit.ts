import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { confirm } from '@/utils/dialog';
import { goBack } from '@/utils/routes';
import { hideToast } from '@/utils/toast';
import { useBrowserGuard } from './useBrowserGuard';
import { useSingleRun } from './useSingleRun';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  cancelLabel: 'Keep editing',
};

/** Asks before unsaved input is left. Returns a call that lets the screen go unasked. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  useBrowserGuard(isDirty);
  useEffect(() => {
    if (isDirty) hideToast();
  }, [isDirty]);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (await confirm('Discard', DISCARD))) navigation.dispatch(data.action);
  });
  return () => void (mayLeave.current = true);
}

/** Guards a form. Returns `finish`, which writes once and leaves; if the write fails, it stays. */
export function useFormExit(isDirty: boolean) {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(isDirty);
  const run = useSingleRun();
  const isFinished = useRef(false);
  return (write: () => Promise<unknown>, leave = goBack) =>
    run(async () => {
      if (isFinished.current) return;
      await write();
      isFinished.current = true;
      allowLeaving();
      // The grower may have gone back while a slow write ran.
      if (navigation.isFocused()) leave();
    });
}
