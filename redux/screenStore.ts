import type { AppStore } from './store';

// Past the end of a screen's slide.
const DELAY_MS = 400;

export type ScreenStore = ReturnType<typeof createScreenStore>;

/**
 * The store as one screen sees it. A covered screen, or a form that is saving in order to leave,
 * hears of a change a moment later, so a save draws only the screen that it returns to.
 */
export function createScreenStore(store: AppStore) {
  const listeners = new Set<() => void>();
  let shown = store.getState();
  let isLeaving = false;
  let timer: ReturnType<typeof setTimeout>;

  function catchUp() {
    clearTimeout(timer);
    shown = store.getState();
    listeners.forEach((listener) => listener());
  }

  return {
    ...store,
    getState: () => shown,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    catchUp,
    follow(isInFront: () => boolean) {
      catchUp();
      return store.subscribe(() => {
        clearTimeout(timer);
        if (isInFront() && !isLeaving) catchUp();
        else timer = setTimeout(catchUp, DELAY_MS);
      });
    },
    async whileLeaving(write: () => Promise<unknown>) {
      isLeaving = true;
      await write().finally(() => (isLeaving = false));
    },
  };
}
