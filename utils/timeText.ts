import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { dayOf } from './days';
import { dayText } from './wording';

const timePattern = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

export const timeText = (instant: number) => format(instant, timePattern);

export const instantText = (instant: number, today: string) =>
  `${dayText(dayOf(instant), today)}, ${timeText(instant)}`;
