import { memo } from 'react';
import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { useOpeningState } from '@/hooks/useStore';
import { selectLastAmount, selectStatus } from '@/redux/selectors/status';
import { isDue } from '@/rules/watering/plantStatus';
import { withAmounts, type RoundDraft } from '@/rules/watering/roundForm';
import type { Plant } from '@/types/records';

interface FillButtonsProps {
  plants: readonly Plant[];
  edit: EditDraft<RoundDraft>;
  /** Given while some rows have no weight field. */
  onAddWeights?(): void;
}

export const FillButtons = memo(function FillButtons({
  plants,
  edit,
  onAddWeights,
}: FillButtonsProps) {
  const notation = useNotation();
  const ofAll = useOpeningState((state) => plants.map((plant) => selectLastAmount(state, plant)));
  const ofDue = useOpeningState((state) =>
    ofAll.map((ml, index) => (isDue(selectStatus(state, plants[index]!).need) ? ml : null)),
  );
  const [all, due] = [ofAll.filter(Boolean).length, ofDue.filter(Boolean).length];
  const fill = (amounts: (number | null)[]) => () =>
    edit(({ rows }) => ({ rows: withAmounts(rows, (index) => amounts[index], notation) }));
  return (
    <Wrap>
      {all > 0 && (
        <Button
          label="Fill in last amounts"
          icon="history"
          onPress={fill(ofAll)}
          style={layout.grow}
        />
      )}
      {due > 0 && due < all && (
        <Button label="Only those due" onPress={fill(ofDue)} style={layout.grow} />
      )}
      {onAddWeights && (
        <Button label="Add weights" icon="scale" onPress={onAddWeights} style={layout.grow} />
      )}
    </Wrap>
  );
});
