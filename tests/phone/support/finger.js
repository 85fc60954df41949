// Jest has no touches. This plays React Native's choice of the view that gets one.
import { act } from 'expo-router/testing-library';
import { settle } from './app';

const DOWN_MS = 80;
const view = { measure() {} };

function touchEvent(pageX, pageY, timestamp, movedBy = 0) {
  const touch = { pageX, pageY, timestamp };
  const track = {
    touchActive: true,
    currentPageX: pageX,
    currentPageY: pageY,
    previousPageX: pageX - movedBy,
    previousPageY: pageY,
    currentTimeStamp: timestamp,
  };
  return {
    nativeEvent: { ...touch, touches: [touch] },
    touchHistory: {
      touchBank: [track],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
    },
    currentTarget: view,
    persist() {},
  };
}

/** The native views from the root down to an element. */
export const viewsAround = (element) =>
  element
    ? [...viewsAround(element.parent), element].filter(({ type }) => typeof type === 'string')
    : [];

/** A tap that comes down at the time `at`, and may drift sideways. Gives the time it came up. */
export async function touch(element, { x = 200, y = 700, at = 1, drift = 0 }) {
  const views = viewsAround(element).map(({ props }) => props);
  const down = touchEvent(x, y, at);
  const up = touchEvent(x + drift, y, at + DOWN_MS, drift);
  act(() => {
    const owner =
      views.find((props) => props.onStartShouldSetResponderCapture?.(down)) ??
      views.findLast((props) => props.onStartShouldSetResponder?.(down));
    owner.onResponderGrant?.(down);
    const isWanted = views.some((props) => props.onMoveShouldSetResponderCapture?.(up));
    if (isWanted && owner.onResponderTerminationRequest(up)) owner.onResponderTerminate(up);
    else owner.onResponderRelease?.(up);
  });
  await settle();
  return at + DOWN_MS;
}
