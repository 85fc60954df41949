// The second touch of a double tap was aimed at what the first one hit, so it does nothing,
// whatever lies there by now. Times are the touches' own: the app may be busy between the two.
import type { GestureResponderEvent } from 'react-native';

/** From lifting the finger to putting it down again, as Android counts a double tap. */
const PAUSE_MS = 300;
const REACH = 30;
const LONGEST_TAP_MS = 1000;

interface Touch {
  x: number;
  y: number;
  at: number;
}

let lastTap: Touch | undefined;
/** Set while the last tap was on a stepper, which alone may take the next one. */
let lastStepper: object | undefined;
let lastDownAt = -Infinity;
/** Counts quick touches on one spot. From the third on, they are meant. */
let touchesInRow = 0;

/** Nothing for a press by key or screen reader: it has no place, or in a browser no click count. */
function touchOf(event?: GestureResponderEvent): Touch | undefined {
  const press = event?.nativeEvent;
  if (press?.pageX === undefined || ('detail' in press && press.detail === 0)) return;
  return { x: press.pageX, y: press.pageY, at: press.timestamp ?? event?.timeStamp };
}

function followsLastTap(touch?: Touch) {
  if (!touch || !lastTap) return false;
  const downAt = Math.max(lastDownAt, touch.at - LONGEST_TAP_MS);
  const distance = Math.hypot(touch.x - lastTap.x, touch.y - lastTap.y);
  return downAt - lastTap.at < PAUSE_MS && distance < REACH;
}

const isSecondTouch = (touch?: Touch) => touchesInRow <= 2 && followsLastTap(touch);

/** Notes a finger coming down, and says whether that is for the second time. */
export function startsSecondTouch(event: GestureResponderEvent) {
  const touch = touchOf(event);
  // Both the root and a `Tap` hear of one touch.
  if (touch && touch.at !== lastDownAt) {
    lastDownAt = touch.at;
    touchesInRow = followsLastTap(touch) ? touchesInRow + 1 : 1;
  }
  return !lastStepper && isSecondTouch(touch);
}

/** Notes a press, and says whether it may act. */
export function admitPress(event: GestureResponderEvent | undefined, stepper?: object) {
  const touch = touchOf(event);
  const mayAct = !isSecondTouch(touch) || (stepper !== undefined && stepper === lastStepper);
  lastTap = touch;
  lastStepper = mayAct ? stepper : undefined;
  return mayAct;
}

/** After typing, the next tap is a new one. */
export const forgetLastTap = () => void (lastTap = undefined);

/** For the root view: keeps a second touch from what is no `Tap`, such as a text field. */
export const secondTouchShield = {
  onStartShouldSetResponderCapture: startsSecondTouch,
  onResponderRelease: (event: GestureResponderEvent) => admitPress(event),
  // This is where a browser moves the focus, also after a touch.
  onMouseDown: (event: GestureResponderEvent) =>
    isSecondTouch(touchOf(event)) && event.preventDefault(),
};
