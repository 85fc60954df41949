import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectCropsOnPlan, selectPlanRows } from '@/redux/selectors/records';
import { deletePlan } from '@/redux/thunks/plans';
import { cropList } from '@/rules/crops/cropNames';
import { distinctNames, weekSpan } from '@/rules/plans/dosing';
import type { FertPlan } from '@/types/records';
import { confirm, offerActions } from '@/utils/dialog';
import { openPlanCopy, openPlanEditor } from '@/utils/planRoutes';
import { showDone } from '@/utils/toast';
import { textList, weekSpanText } from '@/utils/wording';

export const PlanCard = memo(function PlanCard({ plan }: { plan: FertPlan }) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const rows = useSelect(selectPlanRows, plan.id);
  const crops = useSelect(selectCropsOnPlan, plan.id);
  const span = weekSpan(rows);
  const phases = plan.phases.map(({ name }) => name);
  const source = findSpecies(plan.sourceSpeciesKey);
  const products = distinctNames([...new Set(rows.map((row) => row.product))]);

  async function askToDelete() {
    const inUse = crops.length > 0 ? `${cropList(crops)} will be left with no plan. ` : '';
    const message = `${inUse}Logged feedings stay as they are.`;
    if (!(await confirm('Delete', { title: `Delete ${plan.name}?`, message }))) return;
    await run(() => dispatch(deletePlan(plan)).then(() => showDone('Plan deleted')));
  }

  const edit = {
    label: 'Edit',
    icon: 'pencil-outline',
    run: () => openPlanEditor(plan.id),
  } as const;
  const copy = {
    label: 'Copy',
    icon: 'content-copy',
    run: () => openPlanCopy(plan.id),
  } as const;
  const remove = {
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    run: askToDelete,
  } as const;

  return (
    <SwipeRow action={{ ...remove, color: colors.coralDark }}>
      {(unlessSwiped) => (
        <Card>
          <Tap
            onPress={unlessSwiped(edit.run)}
            onLongPress={unlessSwiped(() => offerActions(plan.name, [edit, copy, remove]))}
            style={styles.body}
          >
            <Label kind="name">{plan.name}</Label>
            <Label kind="small">{textList(products) || 'No rows yet'}</Label>
            <Wrap style={styles.figures}>
              {rows.length > 0 && (
                <Figure
                  caption="Span"
                  value={[span && weekSpanText(span.from, span.to), ...phases]
                    .filter(Boolean)
                    .join(', ')}
                />
              )}
              <Figure caption="Used by" value={cropList(crops) || 'No crop'} />
              {source && <Figure caption="From standard plan" value={source.commonName} />}
            </Wrap>
          </Tap>
          <Wrap>
            {[copy, remove].map((action) => (
              <Button
                key={action.label}
                label={action.label}
                aria-label={`${action.label} ${plan.name}`}
                icon={action.icon}
                tone={action === remove ? 'danger' : 'plain'}
                onPress={unlessSwiped(action.run)}
                style={layout.grow}
              />
            ))}
          </Wrap>
        </Card>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  body: { gap: space.xs },
  figures: { alignItems: 'flex-start', columnGap: space.l, rowGap: space.xs },
});
