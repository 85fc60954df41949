import { useNavigation } from 'expo-router';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { goBack } from '@/utils/routes';
import { hideToast } from '@/utils/toast';
import { useSingleRun } from './useSingleRun';

export interface UnsavedForm {
  mayLeave: boolean;
}

export const SetUnsavedForms = createContext<Dispatch<SetStateAction<UnsavedForm[]>>>(() => {});

/** Asks before unsaved input is left. Returns a call that lets the screen go unasked. */
export function useLeaveGuard(isDirty: boolean) {
  const setForms = use(SetUnsavedForms);
  const form = useRef<UnsavedForm>({ mayLeave: false });
  useLayoutEffect(() => {
    if (!isDirty) return;
    const unsaved = form.current;
    hideToast();
    setForms((forms) => [...forms, unsaved]);
    return () => setForms((forms) => forms.filter((other) => other !== unsaved));
  }, [isDirty, setForms]);
  return () => void (form.current.mayLeave = true);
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
