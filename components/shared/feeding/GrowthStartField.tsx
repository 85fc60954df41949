import { useState } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { Choices } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { growthStartOn, growthStartText, USUAL_GROWTH_STARTS } from '@/rules/crops/growthStart';
import { readDay } from '@/rules/input/fields';

const OPTIONS = [
  ...USUAL_GROWTH_STARTS.map((value) => ({ label: growthStartText(value), value })),
  { label: 'Another day', value: null },
];

/** The day of the year on which a perennial's plan starts again. */
export function GrowthStartField({
  value,
  onChange,
}: {
  value: string;
  onChange(growthStart: string): void;
}) {
  const thisYear = `${useSelect(selectToday).slice(0, 4)}-${value}`;
  // What the date field holds, which in a browser can be half typed. Null hides it.
  const [otherDay, setOtherDay] = useState(USUAL_GROWTH_STARTS.includes(value) ? null : thisYear);

  function choose(usual: string | null) {
    setOtherDay(usual ? null : thisYear);
    if (usual) onChange(usual);
  }

  function pick(day: string) {
    setOtherDay(day);
    if (readDay(day).value) onChange(growthStartOn(day));
  }

  return (
    <Stack>
      <Label kind="caption">Growth starts each year on {growthStartText(value)}</Label>
      <Choices
        label="Growth starts"
        options={OPTIONS}
        value={otherDay === null ? value : null}
        onChange={choose}
      />
      {otherDay !== null && (
        <DateField
          label="First day of growth"
          mode="date"
          value={otherDay}
          onChange={pick}
          error={readDay(otherDay).error}
        />
      )}
    </Stack>
  );
}
