import { fireEvent, screen, within } from 'expo-router/testing-library';
import { ScrollView, TextInput } from 'react-native';
import { basil } from '../browser/support/garden';
import { button, press, restartApp, settle, startApp } from './support/app';
import { viewsAround } from './support/finger';

const around = (element, prop) => viewsAround(element).findLast(({ props }) => prop in props);

test('Save rides on the keyboard, and the page keeps Note above both', async () => {
  await startApp('/log/water?plant=Basil', basil());
  const footer = around(button('Save'), 'offset');
  fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 120 } } });
  const page = around(screen.getByLabelText('Note'), 'bottomOffset');
  expect(page.props.bottomOffset).toBeGreaterThan(120);
  expect(within(page).queryByRole('button', { name: 'Save' })).toBeNull();
});

test("a field in a sheet is the sheet's own input, and no other is", async () => {
  await startApp('/crop/edit');
  expect(screen.queryByTestId('sheet input')).toBeNull();
  await press(/^Species/);
  expect(screen.getByTestId('sheet input')).toHaveAccessibleName('Search species');
});

test('a sheet’s page and its list scroll a low field clear of the keyboard', async () => {
  await startApp('/plans/edit', {});
  await press('Paste a chart');
  expect(around(screen.getByLabelText('Chart text'), 'bottomOffset')).toBeDefined();
  await restartApp('/guide/monstera');
  await press('Use standard plan');
  await press('Adapt');
  await press('My own feed');
  const page = around(screen.getByLabelText(/^Dose on the label/), 'bottomOffset');
  expect(page.props.bottomOffset).toBeGreaterThan(44);
});

test('"next" scrolls to a row that is not drawn yet, and focuses it once it is', async () => {
  const plants = Array.from({ length: 40 }, (_, index) => ({ name: `Pot ${index + 1}` }));
  await startApp('/log/round?crop=Bench', { crops: [{ name: 'Bench', plants }] });
  const drawn = screen.getAllByLabelText(/^Water amount/);
  const page = around(drawn[0], 'bottomOffset');
  fireEvent(drawn.at(-1), 'submitEditing');

  const [contentOffset] = ScrollView.prototype.scrollTo.mock.lastCall;
  const sizes = { layoutMeasurement: { height: 600 }, contentSize: { height: 4000 } };
  fireEvent(page, 'contentSizeChange', 390, 4000);
  fireEvent.scroll(page, { nativeEvent: { contentOffset, ...sizes } });
  await settle();
  const label = `Water amount, Pot ${drawn.length + 1}`;
  const row = around(screen.getByLabelText(label), 'onFocusCapture');
  fireEvent(row, 'layout', { nativeEvent: { layout: { y: 600, height: 100 } } });
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(label);
});
