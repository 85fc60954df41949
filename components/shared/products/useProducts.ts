import { useMemo } from 'react';
import { recordsIn } from '@/db/garden';
import { useNotation } from '@/hooks/useNotation';
import { useAppSelector } from '@/hooks/useStore';
import { productChanges, usesOf } from '@/redux/changes/products';
import { sameName } from '@/rules/input/fields';
import type { RowDraft } from '@/rules/plans/planForm';
import { mergeWarning } from '@/rules/plans/planWarnings';
import type { ProductEdit, ProductLine } from '@/rules/plans/products';
import type { FertPlan, Product } from '@/types/records';
import { withoutId } from '@/utils/lists';
import { count } from '@/utils/wording';

/** The plan that is open in the editor, which counts in place of its stored rows. */
export type DraftPlan = Pick<FertPlan, 'id' | 'dosesPer'> & { rows: readonly RowDraft[] };

/** The products as saving a form would leave them. */
export function useProducts(lines: readonly ProductLine[], edits: readonly ProductEdit[]) {
  const notation = useNotation();
  const stored = useAppSelector((state) => state.garden);
  const { garden } = useMemo(() => productChanges(stored, lines, edits), [stored, lines, edits]);

  function usesText(product: Product) {
    const { rows, feedings } = usesOf(garden, product);
    const plans = new Set(rows.map((row) => row.planId)).size;
    const uses = [
      plans > 0 && count(plans, 'plan'),
      feedings.length > 0 && count(feedings.length, 'logged feeding'),
    ];
    const isInForm = lines.some((line) => sameName(line.product, product.name));
    return uses.filter(Boolean).join(' and ') || (isInForm ? 'what you are editing' : '');
  }

  function mergeText(from: Product, into: Product, draft?: DraftPlan) {
    const others = withoutId(recordsIn(garden, 'plans'), draft?.id ?? '').map((plan) => ({
      ...plan,
      rows: recordsIn(garden, 'planRows', plan.id),
    }));
    const warnings = [...(draft ? [{ ...draft, name: 'this plan' }] : []), ...others].flatMap(
      (plan) => mergeWarning(plan, [from.name, into.name], notation) ?? [],
    );
    const renamed = `Its plan rows and logged feedings become ${into.name}`;
    if (from.unit !== into.unit) {
      warnings.push(
        `Its doses stay in ${from.unit}, though ${into.name} is in ${into.unit}. Check them.`,
      );
    }
    return warnings.length > 0
      ? [`${renamed}.`, ...warnings].join('\n\n')
      : `${renamed}, with the same amounts.`;
  }

  return { products: recordsIn(garden, 'products'), usesText, mergeText };
}
