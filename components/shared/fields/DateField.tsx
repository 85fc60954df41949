import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { layout } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { colors } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { dayOf, instantOf, timeOf } from '@/utils/days';
import { timeText } from '@/utils/timeText';
import { dayText } from '@/utils/wording';
import type { DateFieldProps } from './DateField.types';

// The time picker needs some day. This one has no clock change anywhere to skip an hour.
const PLAIN_DAY = '2025-01-15';

export function DateField({ mode, value, onChange, lastDay, ...frame }: DateFieldProps) {
  const today = useSelect(selectToday);
  const isDate = mode === 'date';
  const instant = isDate ? instantOf(value, '12:00') : instantOf(PLAIN_DAY, value);
  const picker = {
    mode,
    value: new Date(instant),
    maximumDate: lastDay ? new Date(instantOf(lastDay, '23:59')) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange((isDate ? dayOf : timeOf)(date.getTime())),
  };

  if (Platform.OS === 'android') {
    const shown = isDate ? dayText(value, today) : timeText(instant);
    return (
      <SelectField {...frame} value={shown} onPress={() => DateTimePickerAndroid.open(picker)} />
    );
  }
  return (
    <FieldFrame {...frame}>
      <View style={layout.row}>
        <DateTimePicker
          {...picker}
          accessibilityLabel={frame.label}
          display="compact"
          accentColor={colors.leafDark}
        />
      </View>
    </FieldFrame>
  );
}
