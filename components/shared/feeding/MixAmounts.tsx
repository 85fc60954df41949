import { Chip } from '@/components/ui/Chip';
import { NamedValue } from '@/components/ui/NamedValue';
import { Hint } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/useNotation';
import { amountText } from '@/rules/plans/amounts';
import type { DosesPer } from '@/rules/plans/doseUnits';
import { amountFor, doseKey, type Dose } from '@/rules/plans/dosing';
import { canText, measuringAdvice } from '@/rules/plans/mix';

interface MixAmountsProps {
  doses: readonly Dose[];
  dosesPer: DosesPer;
  waterMl: number;
  onPickCan?(canMl: number): void;
}

/** What goes into this much water. */
export function MixAmounts({ doses, dosesPer, waterMl, onPickCan }: MixAmountsProps) {
  const notation = useNotation();
  const { text, canMl } = measuringAdvice(doses, waterMl, dosesPer, notation) ?? {};
  return (
    <>
      {doses.map((dose) => (
        <NamedValue
          key={doseKey(dose)}
          name={dose.product}
          value={amountText(amountFor(dose.dosePerL, waterMl), dose, notation)}
        />
      ))}
      {text && (
        <Hint text={text}>
          {onPickCan && canMl && (
            <Chip
              label={`Use ${canText(canMl, dosesPer, notation)}`}
              onPress={() => onPickCan(canMl)}
            />
          )}
        </Hint>
      )}
    </>
  );
}
