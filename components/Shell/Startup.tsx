import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useClock } from '@/hooks/useClock';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { openGarden } from '@/redux/thunks/startup';

void SplashScreen.preventAutoHideAsync();

/** Shows the app only once the stored data has been read, so nothing can write over it. */
export function Startup({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const startup = useAppSelector((state) => state.startup);
  useClock();

  useEffect(() => void dispatch(openGarden()).then(SplashScreen.hide), [dispatch]);

  if (startup.stage === 'opening') return null;
  if (startup.stage === 'open') return children;
  return (
    <Screen title="Home Plant Care" isHome>
      <Page>
        <MessageCard
          icon="database-alert"
          title="Your garden did not open"
          text={`${startup.reason} Nothing has been changed.`}
        >
          <Button label="Try again" tone="primary" onPress={() => dispatch(openGarden())} />
        </MessageCard>
      </Page>
    </Screen>
  );
}
