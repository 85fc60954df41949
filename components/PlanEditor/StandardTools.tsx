import { useState } from 'react';
import { useProducts } from '@/components/Products/useProducts';
import { BottleFields } from '@/components/shared/plans/BottleFields';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { growersNamesIn, selectRememberedBottle } from '@/redux/selectors/standardPlans';
import { bottleDraft, checkBottle } from '@/rules/plans/bottleForm';
import { tableOf } from '@/rules/plans/chart/layout';
import { withRows } from '@/rules/plans/chart/storedPhases';
import { inOwnFeed, ownFeedHint, type Bottle } from '@/rules/plans/ownFeed';
import { withIds } from '@/rules/plans/planForm';
import { bottleEdit } from '@/rules/plans/products';
import { feedIn, namesIn, standardRows } from '@/rules/plans/standardCopy';
import type { DoseRow } from '@/types/records';
import { NONE } from '@/utils/lists';
import type { PlanDraft } from './usePlanDraft';

interface OwnFeedFormProps {
  standardPlan: readonly DoseRow[];
  present: Bottle | null;
  onUse(bottle: Bottle): void;
  onDrop(): void;
}

function OwnFeedForm({ standardPlan, present, onUse, onDrop }: OwnFeedFormProps) {
  const notation = useNotation();
  const remembered = useSelect(selectRememberedBottle);
  const [typed, setTyped] = useState(() => bottleDraft(present ?? remembered, notation));
  const { bottle } = checkBottle(typed, notation);
  const hint = bottle && ownFeedHint(standardPlan, bottle);
  return (
    <SheetPage>
      <BottleFields draft={typed} onChange={setTyped} />
      {hint && <Hint text={hint} />}
      <Label kind="small">
        The plan’s feed is converted to this one, at a matching strength. Other products stay.
      </Label>
      <Button
        label="Use this feed"
        tone="primary"
        disabled={!bottle}
        onPress={() => bottle && onUse(bottle)}
      />
      {present && <Button label="Reset to the standard feeds" onPress={onDrop} />}
    </SheetPage>
  );
}

interface StandardToolsProps {
  draft: PlanDraft;
  standardPlan: readonly DoseRow[];
}

export function StandardTools({
  draft: { doses, rows, change },
  standardPlan,
}: StandardToolsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { garden, products } = useProducts(NONE, doses.productEdits);
  const growersNames = () =>
    new Map([
      ...growersNamesIn(garden, standardPlan),
      ...namesIn({ rows, standardPlan }, products),
    ]);

  function reset(ownFeed: Bottle | null, productEdits = doses.productEdits) {
    setIsOpen(false);
    change(
      {
        ...tableOf(withIds(standardRows(standardPlan, growersNames(), ownFeed, products))),
        dosesPer: (ownFeed && ownFeed !== doses.ownFeed ? ownFeed : doses).dosesPer,
        ownFeed,
        productEdits,
      },
      { adaptation: { label: 'reset to the standard plan', startsAnew: true } },
    );
  }

  function convert(ownFeed: Bottle) {
    const names = growersNames();
    const productEdits = [...doses.productEdits, bottleEdit(ownFeed)];
    const converted = doses.rows.map((row) => {
      const feed = !row.errors && feedIn(row, standardPlan, names, doses.ownFeed);
      return feed
        ? inOwnFeed({ ...row, dosePerL: feed.dosePerL, typed: undefined }, feed.npk, ownFeed)
        : row;
    });
    // With no feed of known strength left in the plan, only the standard doses can be converted.
    if (converted.every((row, index) => row === doses.rows[index]))
      return reset(ownFeed, productEdits);
    setIsOpen(false);
    change(
      { ...withRows(doses, converted), dosesPer: ownFeed.dosesPer, ownFeed, productEdits },
      { adaptation: { label: `converted to ${ownFeed.name}` } },
    );
  }

  return (
    <Wrap style={layout.divided}>
      <Button
        label="My own feed"
        icon="bottle-tonic-outline"
        disabled={rows.length < doses.rows.length}
        onPress={() => setIsOpen(true)}
        style={layout.grow}
      />
      <Button
        label="Reset to standard"
        icon="restore"
        onPress={() => reset(doses.ownFeed)}
        style={layout.grow}
      />
      {isOpen && (
        <Sheet title="My own feed" onClose={() => setIsOpen(false)}>
          <OwnFeedForm
            standardPlan={standardPlan}
            present={doses.ownFeed}
            onUse={convert}
            onDrop={() => reset(null)}
          />
        </Sheet>
      )}
    </Wrap>
  );
}
