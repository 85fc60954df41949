import { Choices } from '@/components/ui/Chip';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch } from '@/hooks/useStore';
import { changeSettings } from '@/redux/thunks/settings';
import { showFailure } from '@/utils/toast';

const UNITS = [
  { label: 'g / ml', value: 'metric' },
  { label: 'oz / fl oz', value: 'imperial' },
] as const;

export function UnitsChoice() {
  const dispatch = useAppDispatch();
  const { units } = useNotation();
  return (
    <Choices
      label="Units"
      options={UNITS}
      value={units}
      onChange={(chosen) => dispatch(changeSettings({ units: chosen })).catch(showFailure)}
    />
  );
}
