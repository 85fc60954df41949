import { useRef, useState } from 'react';
import type * as backupThunks from '@/redux/backup';
import type { BackupJob, RestoreOffer } from '@/types/backup';
import { Refusal } from '@/utils/refusal';
import { hideToast, showDone } from '@/utils/toast';
import { useSingleRun } from './useSingleRun';
import { useAppDispatch } from './useStore';

const LONGEST_WORK_MS = 100;

class Cancelled extends Refusal {}

export type BackupStep =
  { title: string; percent: number } | { offer: RestoreOffer; answer(isAccepted: boolean): void };

/** Required on first use, which keeps the zip library out of start-up. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const thunks = (): typeof backupThunks => require('@/redux/backup');

/** Runs a save or a restore, and says what its dialog shows. */
export function useBackupJob(name: keyof typeof backupThunks) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const [step, setStep] = useState<BackupStep | null>(null);
  const isCancelled = useRef(false);

  const job: BackupJob = {
    stage(title) {
      let drawn = { percent: -1, at: 0 };
      return async (done, total) => {
        const percent = done < total ? Math.floor((100 * done) / total) : 100;
        const isDue = percent !== drawn.percent || Date.now() - drawn.at > LONGEST_WORK_MS;
        if (isDue && !isCancelled.current) {
          setStep({ title, percent });
          // A phone reads and writes files in the same thread that draws and takes touches.
          await new Promise((resolve) => setTimeout(resolve));
          drawn = { percent, at: Date.now() };
        }
        if (isCancelled.current) throw new Cancelled();
      };
    },
    offer: (offer) => new Promise((answer) => setStep({ offer, answer })),
  };

  const start = () =>
    run(async () => {
      isCancelled.current = false;
      hideToast();
      try {
        const success = await dispatch(thunks()[name](job));
        if (success) showDone(success);
      } catch (error) {
        if (!(error instanceof Cancelled)) throw error;
      } finally {
        setStep(null);
      }
    });

  function cancel() {
    isCancelled.current = true;
    setStep((shown) => shown && { ...shown, title: 'Cancelling' });
  }

  return { step, start, cancel };
}
