import { useState } from 'react';
import { editCopyOf } from '@/components/shared/plans/chosenStandard';
import { StandardPlanSheet } from '@/components/shared/plans/StandardPlanSheet';
import { ProductPicker } from '@/components/shared/products/ProductPicker';
import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectPlans, selectPlants, selectProducts } from '@/redux/selectors/records';
import { editProduct } from '@/redux/thunks/plans';
import { openPlanEditor } from '@/utils/planRoutes';
import { showFailure } from '@/utils/toast';
import { count } from '@/utils/wording';
import { PlanCard } from './PlanCard';

export function Plans() {
  const plans = useSelect(selectPlans);
  const plants = useSelect(selectPlants);
  const hasProducts = useSelect(selectProducts).length > 0;
  const dispatch = useAppDispatch();
  const undoable = useUndoable();
  const [showsProducts, setShowsProducts] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const standard = {
    label: 'Use standard plan',
    icon: 'book-open-variant',
    onPress: () => setIsChoosing(true),
  } as const;

  return (
    <Screen
      title="Fertilizer plans"
      context={count(plans.length, 'plan')}
      actions={hasProducts && <Button label="Products" onPress={() => setShowsProducts(true)} />}
      footer={
        <Wrap>
          {plans.length > 0 && <Button {...standard} style={layout.grow} />}
          <Button
            label="New plan"
            icon="plus"
            tone={plans.length > 0 ? 'primary' : 'plain'}
            onPress={() => openPlanEditor()}
            style={layout.grow}
          />
        </Wrap>
      }
    >
      <ListPage
        data={plans}
        rowHeight={157}
        renderItem={({ item }) => <PlanCard plan={item} />}
        ListEmptyComponent={
          <MessageCard
            icon="clipboard-text-outline"
            title="No plans yet"
            text="Start from the standard plan for your plant, or type in the chart from your bottle as a new plan."
          >
            <Button {...standard} tone="primary" />
          </MessageCard>
        }
      />
      {showsProducts && (
        <ProductPicker
          onEdit={(edit, merged) =>
            (merged ? undoable(editProduct(edit), merged) : dispatch(editProduct(edit))).catch(
              showFailure,
            )
          }
          onClose={() => setShowsProducts(false)}
        />
      )}
      {isChoosing && (
        <StandardPlanSheet
          preferred={plants.map((plant) => plant.speciesKey)}
          onUse={editCopyOf}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
