import { getLocales } from 'expo-localization';
import { selectSettings } from '@/redux/selectors/records';
import type { Notation } from '@/rules/input/units';
import type { Units } from '@/types/records';
import { useAppSelector } from './useStore';

// Read from the device and not from `Intl`, of which Hermes has only a part.
const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
const marks = {
  decimal: decimalSeparator === ',' ? ',' : '.',
  group: /^[.,]$/.test(digitGroupingSeparator ?? '') ? digitGroupingSeparator! : '\u202f',
};

const notations: Record<Units, Notation> = {
  metric: { ...marks, units: 'metric' },
  imperial: { ...marks, units: 'imperial' },
};

export const useNotation = () => useAppSelector((state) => notations[selectSettings(state).units]);
