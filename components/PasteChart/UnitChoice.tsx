import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { Stack, Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { readNutrientAmount } from '@/rules/input/fields';
import { BLANK, isBlank } from '@/rules/input/units';
import * as units from '@/rules/plans/pastedChart/chartUnits';

interface UnitChoiceProps {
  label: string;
  /** Either list is empty where that half of the unit is known. */
  measures: readonly units.ChartMeasure[];
  waters: readonly units.ChartWater[];
  chosen: string;
  onChoose(unit: units.ChartUnit): void;
}

const orNone = <Item,>(items: readonly Item[]) => (items.length > 0 ? items : [undefined]);

export function UnitChoice({ label, measures, waters, chosen, onChoose }: UnitChoiceProps) {
  const notation = useNotation();
  const [typed, setTyped] = useState(BLANK);
  const { value: times, error } = readNutrientAmount(typed, notation);
  const others = times
    ? [units.LITRE, units.GALLON].map((one) => units.waterTimes(one, times, notation))
    : [];
  const offered = units.halvesOf(
    [...waters, ...others].map((water) => ({ water })),
    'water',
  );
  return (
    <Stack role="radiogroup" aria-label={label}>
      {orNone(offered).map((water) => (
        <Wrap key={water?.label ?? ''}>
          {orNone(measures).map((measure) => {
            const text = units.unitLabel({ measure, water });
            return (
              <Chip
                key={text}
                label={text}
                isSelected={text === chosen}
                onPress={() => onChoose({ measure, water })}
              />
            );
          })}
        </Wrap>
      ))}
      {waters.length > 0 && (
        <NumberField
          label="For more water: how many litres or gallons?"
          value={typed}
          onChange={setTyped}
          error={isBlank(typed) ? undefined : error}
        />
      )}
    </Stack>
  );
}
