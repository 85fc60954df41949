import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { press, startApp, stored, type } from './support/app';

test('a line is typed with "Next", in one input that keeps the keyboard up', async () => {
  await startApp('/plans/edit', {});
  type('Plan name', 'Bottle');
  type('Add a product', 'Base');
  await press('Add to the chart');
  const input = screen.getByLabelText('Base, Week 1');
  // Android's number pad has a key for it. On iOS, the button above the keyboard is the only one.
  expect(input.props).toMatchObject({ inputMode: 'decimal', submitBehavior: 'submit' });
  expect(input.props.enterKeyHint).toBe(Platform.OS === 'android' ? 'next' : undefined);

  type('Base, Week 1', '2');
  await press('Next');
  fireEvent(input, 'submitEditing');
  expect(screen.getByLabelText('Base, Week 3')).toBe(input);
  type('Base, Week 3', '0,5');
  await press('Save');
  expect(await stored('planRows')).toMatchObject([
    { product: 'Base', weekFrom: 1, weekTo: 2, dosePerL: 2 },
    { product: 'Base', weekFrom: 3, weekTo: 3, dosePerL: 0.5 },
  ]);
});

test('another cell asks for the keypad, which Back may have hidden', async () => {
  await startApp('/plans/edit', {});
  type('Add a product', 'Base');
  await press('Add to the chart');
  KeyboardController.setFocusTo.mockClear();
  // Back leaves the input focused, and `focus()` then does nothing.
  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  await press(/^Base, Week 2/);
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});

test('a standard copy is stored by Save, and not before', async () => {
  await startApp('/guide/monstera', {});
  await press('Use standard plan');
  expect(await stored('plans')).toEqual([]);
  await press('Save');
  expect(await stored('plans')).toMatchObject([{ name: 'Monstera (copy)', source: 'custom' }]);
});
