import { screen } from 'expo-router/testing-library';
import { basil, SCREENS, showcase } from '../browser/support/garden';
import { button, press, startApp, stored, type } from './support/app';
import { touch, viewsAround } from './support/finger';

describe('after a touch on Save', () => {
  let liftedAt = 0;

  beforeEach(async () => {
    await startApp('/', basil());
    await press('Water/Weigh Herbs');
    type('Water amount', '300');
    liftedAt = await touch(button('Save'), { at: liftedAt + 5000 });
  });

  test.each([
    ['the second touch of a double tap does not undo', { afterMs: 260 }, 1],
    ['a touch after a short look undoes', { afterMs: 320 }, 0],
    ['a quick touch further off undoes', { afterMs: 100, y: 650 }, 0],
    ['a touch that drifts undoes', { afterMs: 900, drift: 6 }, 0],
  ])('%s', async (_, { afterMs, ...finger }, entries) => {
    await touch(button('Undo'), { ...finger, at: liftedAt + afterMs });
    expect(await stored('waterings')).toHaveLength(entries);
  });

  test('a third quick touch is meant', async () => {
    const secondAt = await touch(button('Undo'), { at: liftedAt + 200 });
    await touch(button('Undo'), { at: secondAt + 200 });
    expect(await stored('waterings')).toHaveLength(0);
  });

  test('a screen reader undoes at once', async () => {
    await press('Undo');
    expect(await stored('waterings')).toEqual([]);
  });

  test('typing makes the next touch a new one', async () => {
    await press('Water/Weigh Herbs');
    type('Water amount', '50');
    await touch(button('Save'), { at: liftedAt + 200 });
    expect(await stored('waterings')).toHaveLength(2);
  });
});

test.each(['plant', 'plan-editor'])('a drag along the %s chart is no swipe back', async (name) => {
  await startApp(SCREENS[name], showcase);
  const { props } = viewsAround(screen.getByLabelText('Back')).findLast(
    ({ type }) => type === 'RNSScreen',
  );
  expect(String(props.fullScreenSwipeEnabled)).toBe('false');
});
