// One tab holds the garden, for as long as its page lives.
const stopRequests = new BroadcastChannel('garden');

let isStopping = false;

// Heard before a form with unsaved input, which would ask first in a tab that nobody is looking at.
addEventListener('beforeunload', (event) => isStopping && event.stopImmediatePropagation());

/** Reloading ends every job of this tab, and only then frees the lock. */
function stop() {
  isStopping = true;
  location.reload();
}

/** Whether this tab may open the garden. Taking over waits until the tab that holds it has stopped. */
export const holdGarden = (takesOver: boolean) =>
  new Promise<boolean>((resolve) => {
    // A page on plain http has no locks.
    if (stopRequests.onmessage || !navigator.locks) return resolve(true);
    void navigator.locks.request('garden', { ifAvailable: !takesOver }, (lock) => {
      resolve(lock !== null);
      if (!lock) return;
      stopRequests.onmessage = stop;
      return new Promise(() => {});
    });
    if (takesOver) stopRequests.postMessage('stop');
  });
