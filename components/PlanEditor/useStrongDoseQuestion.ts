import { useState } from 'react';
import type { DoseNotation } from '@/rules/plans/doseField';
import { doseText, isStrong } from '@/rules/plans/doseUnits';
import { doseKey, type Dose } from '@/rules/plans/dosing';
import { ask } from '@/utils/dialog';
import { groupBy } from '@/utils/lists';
import { textList } from '@/utils/wording';

const keyOf = (dose: Dose) => `${dose.dosePerL} ${doseKey(dose)}`;

/** Says whether these doses may be saved. Each strong one that is new is asked about once. */
export function useStrongDoseQuestion(stored: readonly Dose[], notation: DoseNotation) {
  const [known] = useState(() => new Set(stored.filter(isStrong).map(keyOf)));
  return async (doses: readonly Dose[]) => {
    const strong = doses.filter((dose) => isStrong(dose) && !known.has(keyOf(dose)));
    if (strong.length === 0) return true;
    const strongest = [...groupBy(strong, doseKey).values()].map((same) =>
      same.reduce((a, b) => (b.dosePerL > a.dosePerL ? b : a)),
    );
    const texts = strongest.map(
      (dose) => `${dose.product} at ${doseText(dose, notation, notation.per)}`,
    );
    const answer = await ask({
      title: 'Is this dose right?',
      message: `${textList(texts, 4)}: that is far more than most labels give. Check the number and its unit.`,
      choices: [{ label: 'Save as it is' }],
    });
    if (answer) for (const dose of strong) known.add(keyOf(dose));
    return Boolean(answer);
  };
}
