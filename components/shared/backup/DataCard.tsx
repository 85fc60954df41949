import { Platform } from 'react-native';
import { DATA_WARNING } from '@/components/shared/dataWarning';
import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectSettings, selectToday } from '@/redux/selectors/records';
import { instantText } from '@/utils/timeText';
import { CopyButton, RestoreBackupButton } from './BackupButtons';

export function DataCard() {
  const today = useSelect(selectToday);
  const { lastCopyAt } = useSelect(selectSettings);
  return (
    <Card>
      <Heading>{DATA_WARNING.title}</Heading>
      <Label kind="small">{DATA_WARNING.text}</Label>
      <Label kind="strong">
        {lastCopyAt === null ? 'No copy saved yet' : `Last copy: ${instantText(lastCopyAt, today)}`}
      </Label>
      <CopyButton job="saveBackup" />
      {Platform.OS === 'android' && (
        <Label kind="small">
          Android lets you pick Documents or a folder that you make, but not Download or the top
          folder. To get the copy off this phone, share it.
        </Label>
      )}
      {Platform.OS !== 'web' && <CopyButton job="shareBackup" />}
      <RestoreBackupButton />
    </Card>
  );
}
