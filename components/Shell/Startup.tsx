import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { holdGarden } from '@/db/tabLock';
import { useClock } from '@/hooks/useClock';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { openGarden } from '@/redux/thunks/startup';

void SplashScreen.preventAutoHideAsync();

/** Shows the app only once the stored data has been read, so nothing can write over it. */
export function Startup({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const startup = useAppSelector((state) => state.startup);
  const [isElsewhere, setIsElsewhere] = useState(false);
  useClock();

  const open = useCallback(
    (takesOver: boolean) =>
      holdGarden(takesOver).then((isHeld) =>
        isHeld ? dispatch(openGarden()) : setIsElsewhere(true),
      ),
    [dispatch],
  );
  useEffect(() => void open(false).then(SplashScreen.hide), [open]);

  const isWaiting = isElsewhere && startup.stage === 'opening';
  useEffect(() => {
    if (!isWaiting) return;
    // The other tab may have been closed meanwhile.
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && open(false),
    );
    return () => listener.remove();
  }, [isWaiting, open]);

  if (startup.stage === 'open') return children;
  if (startup.stage === 'opening' && !isElsewhere) return null;
  return (
    <Screen title="Home Plant Care" isHome>
      <Page>
        {startup.stage === 'failed' ? (
          <MessageCard
            icon="database-alert"
            title="Your garden did not open"
            text={`${startup.reason} Nothing has been changed.`}
          >
            <Button label="Try again" tone="primary" onPress={() => open(true)} />
          </MessageCard>
        ) : (
          <MessageCard
            icon="tab"
            title="Your garden is open in another tab"
            text="Only one tab can hold it. Using it here stops the other, and drops what is not saved there. If nothing happens, close that tab."
          >
            <Button label="Use it here" tone="primary" onPress={() => open(true)} />
          </MessageCard>
        )}
      </Page>
    </Screen>
  );
}
