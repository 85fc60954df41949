import { StyleSheet } from 'react-native';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack, Wrap } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectNow, selectToday } from '@/redux/selectors/records';
import { momentOf, type Moment } from '@/rules/input/fields';
import { DateField } from './DateField';

interface MomentFieldsProps {
  value: Moment | null;
  /** Shown until something is picked; the present time if absent. */
  loggedAt?: number;
  error?: string;
  onChange(moment: Moment): void;
}

export function MomentFields({ value, loggedAt, error, onChange }: MomentFieldsProps) {
  const now = useSelect(selectNow);
  const today = useSelect(selectToday);
  const { day, time } = value ?? momentOf(loggedAt ?? now);
  return (
    <Stack>
      <Wrap>
        <DateField
          label="Date"
          mode="date"
          value={day}
          lastDay={today}
          onChange={(picked) => onChange({ day: picked, time })}
          style={styles.part}
        />
        <DateField
          label="Time"
          mode="time"
          value={time}
          onChange={(picked) => onChange({ day, time: picked })}
          style={styles.part}
        />
      </Wrap>
      <ErrorText>{error}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, maxWidth: '100%' } });
