import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import { CopyButton, RestoreBackupButton } from '@/components/shared/backup/BackupButtons';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { MessageCard } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { goHome } from '@/utils/routes';

/** Stands in for a screen that threw. It reads no records, since they may be the cause. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const isOverview = usePathname() === '/';
  return (
    <Screen title="Home Plant Care" isHome>
      <Page>
        <MessageCard
          icon="alert-circle-outline"
          title="Something went wrong"
          text="This screen could not be shown. Everything that you saved is still here."
        >
          <Label kind="caption" selectable numberOfLines={4}>
            {String(error)}
          </Label>
        </MessageCard>
        <Button label="Try again" tone="primary" onPress={retry} />
        {/* When a sheet throws, the navigator goes with it, and only the retry brings it back. */}
        {!isOverview && <Button label="Go to my crops" onPress={() => retry().then(goHome)} />}
        <CopyButton job="saveBackup" />
        {/* Without the overview, Settings cannot be reached. */}
        {isOverview && <RestoreBackupButton />}
      </Page>
    </Screen>
  );
}
