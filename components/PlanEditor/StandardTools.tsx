import { useState } from 'react';
import { BottleFields } from '@/components/shared/plans/BottleFields';
import { useProducts } from '@/components/shared/products/useProducts';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectRememberedBottle } from '@/redux/selectors/standardPlans';
import { sameName } from '@/rules/input/fields';
import { bottleDraft, checkBottle } from '@/rules/plans/bottleForm';
import { tableOf } from '@/rules/plans/chart/layout';
import { withRows } from '@/rules/plans/chart/storedPhases';
import { distinctNames } from '@/rules/plans/dosing';
import { asDosedFor, inOwnFeed, ownFeedHint, type Bottle } from '@/rules/plans/ownFeed';
import { withIds } from '@/rules/plans/planForm';
import { bottleEdit } from '@/rules/plans/products';
import { standardRows } from '@/rules/plans/standardCopy';
import type { DoseRow } from '@/types/records';
import { NONE } from '@/utils/lists';
import { textList } from '@/utils/wording';
import { askAboutDoses } from './ownFeedQuestion';
import type { PlanDraft } from './usePlanDraft';

interface OwnFeedFormProps {
  standardPlan: readonly DoseRow[];
  present: Bottle | null;
  /** The plan's products that stand for a standard feed. */
  feeds: readonly string[];
  onUse(bottle: Bottle): void;
  onDrop(): void;
}

function OwnFeedForm({ standardPlan, present, feeds, onUse, onDrop }: OwnFeedFormProps) {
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
        {feeds.length > 0
          ? `This takes the place of ${textList(feeds)}, at a matching strength. Other products stay.`
          : 'The plan has no standard feed left to convert. Reset to standard brings it back.'}
      </Label>
      <Button
        label="Use this feed"
        tone="primary"
        disabled={!bottle || feeds.length === 0}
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
  draft: { doses, rows, change, notation },
  standardPlan,
}: StandardToolsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { products } = useProducts(NONE, doses.productEdits);

  function reset(ownFeed: Bottle | null) {
    const standard = standardRows(standardPlan, ownFeed, products, rows);
    const removed = distinctNames(rows.flatMap((row) => (row.standsFor ? [] : row.product))).filter(
      (name) => !standard.some(({ product }) => sameName(product, name)),
    );
    const label = [
      'reset to the standard plan',
      doses.feeds !== 'weekly' && 'once a week',
      removed.length > 0 && `without ${textList(removed, 3)}`,
    ];
    setIsOpen(false);
    change(
      { ...tableOf(withIds(standard)), feeds: 'weekly', ownFeed },
      { adaptation: { label: label.filter(Boolean).join(', '), startsAnew: true } },
    );
  }

  async function convert(ownFeed: Bottle) {
    const isInIt = (row: DoseRow) =>
      sameName(row.product, ownFeed.name) && row.unit === ownFeed.unit;
    const answer = await askAboutDoses(rows.filter(isInIt), ownFeed, notation);
    if (!answer) return;
    const converted = rows.map((row) =>
      answer.keeps && isInIt(row)
        ? asDosedFor(row, ownFeed)
        : inOwnFeed({ ...row, typed: undefined }, ownFeed),
    );
    const productEdits = [...doses.productEdits, bottleEdit(ownFeed)];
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
            feeds={distinctNames(rows.flatMap((row) => (row.standsFor?.npk ? row.product : [])))}
            onUse={convert}
            onDrop={() => reset(null)}
          />
        </Sheet>
      )}
    </Wrap>
  );
}
