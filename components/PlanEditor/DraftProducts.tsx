import { ProductPicker } from '@/components/shared/products/ProductPicker';
import { withProductEdit } from '@/rules/plans/planDraft';
import type { Product } from '@/types/records';
import type { PlanDraft } from './usePlanDraft';

interface DraftProductsProps {
  draft: PlanDraft;
  title?: string;
  selected?: string;
  onPick(product: Product): void;
  onClose(): void;
}

/** The product picker, whose edits become part of the plan's draft. */
export const DraftProducts = ({
  draft: { id, doses, rows, change },
  ...picker
}: DraftProductsProps) => (
  <ProductPicker
    {...picker}
    lines={[...rows, ...doses.lines]}
    edits={doses.productEdits}
    plan={{ id, rows, dosesPer: doses.dosesPer }}
    onEdit={(edit, label) => change((current) => withProductEdit(current, edit), { label })}
  />
);
