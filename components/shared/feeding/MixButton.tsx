import { useRef, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { changeSettings } from '@/redux/thunks/settings';
import type { DosesPer } from '@/rules/plans/doseUnits';
import type { Dose } from '@/rules/plans/dosing';
import type { PlanPhase } from '@/types/planRecords';
import type { DoseRow } from '@/types/records';
import { showFailure } from '@/utils/toast';
import { MixAmounts } from './MixAmounts';
import { CropWeek, PlanWeek, type MixCrop } from './MixWeek';
import { useCan, type Can } from './useCan';

interface MixProps {
  rows: readonly DoseRow[];
  phases: readonly PlanPhase[];
  dosesPer: DosesPer;
  /** The crops that it may be for. It opens on the first. */
  crops: readonly MixCrop[];
}

function Mix({ rows, phases, dosesPer, crops, onCan }: MixProps & { onCan(can: Can): void }) {
  const { canMl, per, field, pick } = useCan(dosesPer, onCan);
  const growing = crops.filter(({ archived }) => !archived);
  const [crop, setCrop] = useState(growing[0]);
  const week = { rows, phases, canField: field };

  const amounts = (doses: readonly Dose[], note = canMl ? undefined : 'Enter the water.') => (
    <>
      <Label kind="caption" style={layout.divided}>
        Add to the can
      </Label>
      {note && <Label kind="small">{note}</Label>}
      {canMl && <MixAmounts doses={doses} dosesPer={per} waterMl={canMl} onPickCan={pick} />}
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
        <CropWeek key={crop.id} {...week} crop={crop}>
          {amounts}
        </CropWeek>
      ) : (
        <PlanWeek {...week}>{amounts}</PlanWeek>
      )}
    </SheetPage>
  );
}

export function MixButton({ disabled, ...mix }: MixProps & { disabled?: boolean }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const typedCan = useRef<Can>(null);

  function close() {
    setIsOpen(false);
    const can = typedCan.current;
    typedCan.current = null;
    if (can) dispatch(changeSettings(can)).catch(showFailure);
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
          <Mix {...mix} onCan={(can) => (typedCan.current = can)} />
        </Sheet>
      )}
    </>
  );
}
