import { Hint } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/useNotation';
import { weightText } from '@/rules/input/units';
import type { Doubt } from '@/rules/watering/entryAdvice';

export function WeightDoubt({ doubt }: { doubt: Doubt }) {
  const compared = weightText(doubt.comparedG, useNotation());
  return (
    <Hint
      text={
        doubt.kind === 'light'
          ? `Check this number: the pot last weighed ${compared}.`
          : `Typo, or repotted? That is far above its last full weight, ${compared}. A new pot needs a new dry threshold.`
      }
    />
  );
}
