import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ticked } from '@/redux/clockSlice';
import { MINUTE_MS } from '@/utils/days';
import { refreshTimeZone } from '@/utils/timeZone';
import { useAppDispatch } from './useStore';

/** Ticks the store's clock on each full minute, and when the app comes back to the front. */
export function useClock() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      const now = Date.now();
      refreshTimeZone(now);
      dispatch(ticked(now));
      timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
    }
    tick();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [dispatch]);
}
