import { useRef, useState } from 'react';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/records';
import { changeSettings } from '@/redux/thunks/settings';
import { quantityDraft, type NumberDraft } from '@/rules/input/units';
import type { DosesPer } from '@/rules/plans/doseUnits';
import type { Dose } from '@/rules/plans/dosing';
import { canQuantity, readCan, usualCanMl } from '@/rules/plans/mix';
import type { DoseRow } from '@/types/records';
import { showFailure } from '@/utils/toast';
import { MixAmounts } from './MixAmounts';
import { CropWeek, PlanWeek, type MixCrop } from './MixWeek';

interface MixProps {
  rows: readonly DoseRow[];
  dosesPer: DosesPer;
  /** The crops that it may be for. It opens on the first. */
  crops: readonly MixCrop[];
}

function Mix({ rows, dosesPer, crops, onCan }: MixProps & { onCan(canMl: number): void }) {
  const notation = useNotation();
  const quantity = canQuantity(dosesPer);
  const lastCanMl = useSelect(selectSettings).canMl ?? usualCanMl(dosesPer, notation);
  const [canDraft, setCanDraft] = useState(quantityDraft(lastCanMl, quantity, notation));
  const growing = crops.filter(({ archived }) => !archived);
  const [crop, setCrop] = useState(growing[0]);
  const can = readCan(canDraft, dosesPer, notation);

  function changeCan(draft: NumberDraft) {
    setCanDraft(draft);
    const { value } = readCan(draft, dosesPer, notation);
    if (value) onCan(value);
  }

  const canField = (
    <QuantityField
      label="Water in the can"
      quantity={quantity}
      value={canDraft}
      onChange={changeCan}
      error={can.error}
      style={layout.fill}
    />
  );
  const amounts = (doses: readonly Dose[], note = can.value ? undefined : 'Enter the water.') => (
    <>
      <Label kind="caption" style={layout.divided}>
        Add to the can
      </Label>
      {note && <Label kind="small">{note}</Label>}
      {can.value && (
        <MixAmounts
          doses={doses}
          dosesPer={dosesPer}
          waterMl={can.value}
          onPickCan={(canMl) => changeCan(quantityDraft(canMl, quantity, notation))}
        />
      )}
    </>
  );

  return (
    <SheetPage>
      {growing.length > 1 && (
        <Wrap role="radiogroup" aria-label="Crop">
          {growing.map((other) => (
            <Chip
              key={other.id}
              label={other.name}
              isSelected={other.id === crop?.id}
              onPress={() => setCrop(other)}
            />
          ))}
        </Wrap>
      )}
      {crop ? (
        <CropWeek key={crop.id} rows={rows} crop={crop} canField={canField}>
          {amounts}
        </CropWeek>
      ) : (
        <PlanWeek rows={rows} canField={canField}>
          {amounts}
        </PlanWeek>
      )}
    </SheetPage>
  );
}

export function MixButton({ disabled, ...mix }: MixProps & { disabled?: boolean }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const typedCanMl = useRef<number>(null);

  function close() {
    setIsOpen(false);
    const canMl = typedCanMl.current;
    typedCanMl.current = null;
    if (canMl) dispatch(changeSettings({ canMl })).catch(showFailure);
  }

  return (
    <>
      <Button
        label="Mix for my can"
        icon="beaker-outline"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={layout.grow}
      />
      {isOpen && (
        <Sheet title="Mix for my can" onClose={close}>
          <Mix {...mix} onCan={(canMl) => (typedCanMl.current = canMl)} />
        </Sheet>
      )}
    </>
  );
}
