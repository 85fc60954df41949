import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { basil } from '../browser/support/garden';
import { heading, press, startApp, type } from './support/app';

beforeEach(async () => {
  await startApp('/log/water?plant=Basil', basil());
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('an error is spoken once as it appears, and again with its field', () => {
  const hint = () => screen.getByLabelText('Water amount').props.accessibilityHint;
  type('Water amount', '30000');
  type('Water amount', '300000');
  expect(screen.getByRole('alert')).toHaveTextContent(hint());
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[hint()]]);

  type('Water amount', '300');
  expect(hint()).toBe('In ml');
});

test('a sheet hides the screen under it until it closes', async () => {
  await press('Plant: Basil');
  expect(heading('Choose a plant')).toBeOnTheScreen();
  expect(heading('Watering log')).toBeNull();
  await press('Close');
  expect(heading('Watering log')).toBeOnTheScreen();
});
