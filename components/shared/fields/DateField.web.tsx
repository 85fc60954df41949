// The phone's date picker draws nothing in a browser.
import { FieldFrame } from '@/components/ui/FieldFrame';
import { colors, fontSize, radius, size, space } from '@/components/ui/theme';
import type { DateFieldProps } from './DateField.types';

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.target + 2,
  padding: `0 ${space.xs}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.small,
  background: colors.field,
  color: colors.ink,
  font: `${fontSize.body}px Roboto, system-ui, sans-serif`,
} as const;

export const DateField = ({ mode, value, onChange, lastDay, ...frame }: DateFieldProps) => (
  <FieldFrame {...frame}>
    <input
      type={mode}
      aria-label={frame.label}
      value={value}
      max={lastDay}
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  </FieldFrame>
);
