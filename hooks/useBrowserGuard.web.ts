import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { goBack } from '@/utils/routes';

/** The router does not ask its screens about the browser's own back button, so this does. */
export function useBrowserGuard() {
  const isGuarding = useIsFocused();
  useLayoutEffect(() => {
    if (!isGuarding) return;
    function onNavigate(event: NavigateEvent) {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      goBack();
    }
    const onUnload = (event: Event) => event.preventDefault();
    window.navigation?.addEventListener('navigate', onNavigate);
    window.addEventListener('beforeunload', onUnload);
    return () => {
      window.navigation?.removeEventListener('navigate', onNavigate);
      window.removeEventListener('beforeunload', onUnload);
    };
  }, [isGuarding]);
}
