import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/Field';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { layout } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/records';
import { readCanIn } from '@/rules/input/fields';
import { quantityDraft, unitOf, type NumberDraft } from '@/rules/input/units';
import type { DosesPer } from '@/rules/plans/doseUnits';
import { canQuantity, splitCanUnit, usualCanMl } from '@/rules/plans/mix';
import type { Settings } from '@/types/records';

export type Can = Pick<Settings, 'canMl' | 'canIn'>;

/** The can's size, in litres or gallons whatever the plan counts in. */
export function useCan(dosesPer: DosesPer, onChange: (can: Can) => void) {
  const notation = useNotation();
  const last = useSelect(selectSettings);
  const [canIn, setCanIn] = useState(last.canIn);
  const quantity = canIn ?? canQuantity(dosesPer);
  const draftOf = (canMl: number) => quantityDraft(canMl, quantity, notation);
  const [draft, setDraft] = useState<NumberDraft>(
    draftOf(last.canMl ?? usualCanMl(dosesPer, notation)),
  );

  const read = (typed: NumberDraft, unit: Can['canIn']) =>
    readCanIn(/ml\W*$/i.test(typed.text) ? 'millilitres' : (unit ?? canQuantity(dosesPer)))(
      { ...typed, text: splitCanUnit(typed.text).text },
      notation,
    );

  function change(typed: NumberDraft, unit = splitCanUnit(typed.text).canIn ?? canIn) {
    setDraft(typed);
    setCanIn(unit);
    const { value: canMl } = read(typed, unit);
    if (canMl) onChange({ canMl, canIn: unit });
  }

  const { value, error } = read(draft, canIn);
  const { label } = unitOf(quantity, notation);
  const labelOf = (unit: Can['canIn']) => unitOf(unit ?? canQuantity(dosesPer), notation).label;
  // After gallons comes the plan's own unit again, which may be fluid ounces.
  const afterGallons = labelOf(null) === 'gal' ? 'litres' : null;
  const other = label === 'gal' ? afterGallons : label === 'L' ? 'gallons' : 'litres';
  const field = (
    <>
      <NumberField
        label="Water in the can"
        accessibilityHint={`In ${label}`}
        value={draft}
        onChange={change}
        error={error}
        style={layout.fill}
      />
      <FieldFrame label="Unit">
        <Button
          label={label}
          aria-label={`Unit: ${label}. Change to ${labelOf(other)}`}
          onPress={() => change({ text: draft.text.replace(/[a-z ]+$/i, '') }, other)}
        />
      </FieldFrame>
    </>
  );
  const per: DosesPer = label === 'gal' ? 'gallon' : 'litre';
  return { canMl: value, per, field, pick: (canMl: number) => change(draftOf(canMl)) };
}
