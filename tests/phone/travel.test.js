import { screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/days';
import { basil } from '../browser/support/garden';
import { settle, startApp } from './support/app';

/** Local time as Hermes gives it: the phone's zone is read again only after a day not seen before. */
function keepZoneLikeHermes(phone) {
  const seen = new Set();
  let { offset } = phone;
  for (const part of ['FullYear', 'Month', 'Date', 'Hours']) {
    jest.spyOn(Date.prototype, `get${part}`).mockImplementation(function () {
      const local = new Date(this.getTime() + offset);
      const span = Math.floor(this.getTime() / (19 * DAY_MS));
      if (!seen.has(span)) offset = phone.offset;
      seen.add(span);
      return local[`getUTC${part}`]();
    });
  }
}

test('the day follows the phone into another time zone', async () => {
  const phone = { offset: 0 };
  keepZoneLikeHermes(phone);
  jest.setSystemTime(Date.parse('2026-05-20T20:00:00Z'));
  await startApp('/', basil({}, { start: '2026-05-25' }));
  expect(screen.getByText(/Starts in 5 days/)).toBeOnTheScreen();

  phone.offset = 9 * HOUR_MS;
  await settle(MINUTE_MS);
  expect(screen.getByText(/Starts in 4 days/)).toBeOnTheScreen();
});
