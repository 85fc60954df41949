import { fireEvent, screen, within } from 'expo-router/testing-library';
import { basil } from '../browser/support/garden';
import { button, press, startApp } from './support/app';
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
