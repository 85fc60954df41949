import type { FrameProps } from '@/components/ui/FieldFrame';

export interface DateFieldProps extends FrameProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM. A browser gives '' while the value is half typed. */
  value: string;
  onChange(value: string): void;
  lastDay?: string;
}
