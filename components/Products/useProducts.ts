import { useMemo } from 'react';
import { recordsIn } from '@/db/garden';
import { useAppSelector } from '@/hooks/useStore';
import { productChanges, usesOf } from '@/redux/thunks/productChanges';
import { sameName } from '@/rules/input/fields';
import type { ProductEdit, ProductLine } from '@/rules/plans/products';
import type { Product } from '@/types/records';
import { count } from '@/utils/wording';

/** The products as saving a form would leave them. */
export function useProducts(lines: readonly ProductLine[], edits: readonly ProductEdit[]) {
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

  return { garden, products: recordsIn(garden, 'products'), usesText };
}
