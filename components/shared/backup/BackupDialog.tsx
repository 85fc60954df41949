import { useKeepAwake } from 'expo-keep-awake';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import type { BackupStep } from '@/hooks/useBackupJob';
import { ProgressBar } from './ProgressBar';
import { RestoreSummary } from './RestoreSummary';

export function BackupDialog({ step, onCancel }: { step: BackupStep; onCancel(): void }) {
  // A job stalls once the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if ('offer' in step) {
    const { offer, answer } = step;
    const isWhole = offer.damage.records + offer.damage.photos === 0;
    const losesNothing = Object.values(offer.present).every((amount) => amount === 0);
    return (
      <Dialog title="Restore this copy?" onClose={() => answer(false)}>
        <RestoreSummary {...offer} />
        <Button
          label={isWhole ? 'Restore' : 'Restore the rest'}
          tone={losesNothing ? 'primary' : 'danger'}
          onPress={() => answer(true)}
        />
        <Button label="Cancel" onPress={() => answer(false)} />
      </Dialog>
    );
  }
  const canCancel = step.percent < 100;
  return (
    <Dialog title={step.title} onClose={() => canCancel && onCancel()}>
      <ProgressBar {...step} />
      <Label kind="small">Keep the app open until this is done.</Label>
      <Button label="Cancel" disabled={!canCancel} onPress={onCancel} />
    </Dialog>
  );
}
