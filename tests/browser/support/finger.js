import { setTimeout as pause } from 'node:timers/promises';

const DOWN_MS = 50;

/** Real touches, each stamped with the time it is meant for, so that a busy computer changes nothing. */
export async function createFinger(page) {
  const devTools = await page.context().newCDPSession(page);
  let clock;

  async function send(type, touchPoints, afterMs) {
    clock += afterMs;
    await pause(Math.max(0, clock - Date.now()));
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: clock / 1000 });
  }

  async function tapAgain(point, afterMs, downMs = DOWN_MS) {
    await send('touchStart', [point], afterMs);
    await send('touchEnd', [], downMs);
  }

  function tap(point, downMs) {
    clock = Date.now();
    return tapAgain(point, 400, downMs);
  }

  async function doubleTap(point, gapMs) {
    await tap(point);
    await tapAgain({ x: point.x + 4, y: point.y - 3 }, gapMs);
  }

  return { tap, tapAgain, doubleTap };
}

/** The middle of something, once it is in view and at rest. */
export async function middleOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
