import { getLocales } from 'expo-localization';
import { selectSettings } from '@/redux/selectors/records';
import { springIn } from '@/rules/crops/growthStart';
import { useSelect } from './useStore';

/** The day of new growth to offer: the grower's own, or else that of the device's region. */
export const useSpring = () =>
  useSelect(selectSettings).spring ?? springIn(getLocales()[0].regionCode);
