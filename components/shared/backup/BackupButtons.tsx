import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Tap } from '@/components/ui/Tap';
import { useBackupJob } from '@/hooks/useBackupJob';
import { BackupDialog } from './BackupDialog';

const WAYS = {
  saveBackup: { label: 'Save a copy', icon: 'content-save-outline' },
  shareBackup: { label: 'Share a copy', icon: 'share-variant-outline' },
} as const;

export function CopyButton({ job }: { job: keyof typeof WAYS }) {
  const { step, start, cancel } = useBackupJob(job);
  return (
    <>
      <Button {...WAYS[job]} onPress={start} />
      {step && <BackupDialog step={step} onCancel={cancel} />}
    </>
  );
}

const RESTORE = 'Restore from a copy';

/** The quiet one is a line of text, for where another action comes first. */
export function RestoreBackupButton({ isQuiet = false }) {
  const { step, start, cancel } = useBackupJob('restoreBackup');
  return (
    <>
      {isQuiet ? (
        <Tap onPress={start}>
          <Label kind="small" style={styles.link}>
            {RESTORE}
          </Label>
        </Tap>
      ) : (
        <Button label={RESTORE} icon="backup-restore" onPress={start} />
      )}
      {step && <BackupDialog step={step} onCancel={cancel} />}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
