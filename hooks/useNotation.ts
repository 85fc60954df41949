import { format } from 'date-fns/format';
import { getCalendars, getLocales } from 'expo-localization';
import { selectSettings } from '@/redux/selectors/records';
import type { Notation } from '@/rules/units';
import type { Units } from '@/types/records';
import { dayOf } from '@/utils/days';
import { dayText } from '@/utils/wording';
import { useAppSelector } from './useStore';

// Read from the device and not from `Intl`, of which Hermes has only a part.
const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
const marks = {
  decimal: decimalSeparator === ',' ? ',' : '.',
  group: /^[.,]$/.test(digitGroupingSeparator ?? '') ? digitGroupingSeparator! : '\u202f',
};
const timePattern = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

const notations: Record<Units, Notation> = {
  metric: { ...marks, units: 'metric' },
  imperial: { ...marks, units: 'imperial' },
};

export const useNotation = () => useAppSelector((state) => notations[selectSettings(state).units]);

export const timeText = (instant: number) => format(instant, timePattern);

export const instantText = (instant: number, today: string) =>
  `${dayText(dayOf(instant), today)}, ${timeText(instant)}`;
