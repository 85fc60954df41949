import { useState } from 'react';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Fields, layout } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useNotation } from '@/hooks/useNotation';
import type { CropPosition } from '@/rules/crops/phases';
import { readCanVolume, readWeek, sameName } from '@/rules/input/fields';
import { type NumberDraft } from '@/rules/input/units';
import { amountText } from '@/rules/plans/doseUnits';
import { amountFor, dosesIn, phaseNamesIn, weekSpan } from '@/rules/plans/dosing';
import type { DoseRow } from '@/types/records';
import { NO_FEED } from './DoseList';

interface MixProps {
  rows: readonly DoseRow[];
  /** Where an attached crop stands today. */
  position?: CropPosition;
}

const USUAL_CAN = { metric: '1', imperial: '32' };

function Mix({ rows, position }: MixProps) {
  const notation = useNotation();
  const phases = phaseNamesIn(rows);
  const firstWeek = Math.max(position?.week ?? weekSpan(rows)?.from ?? 1, 1);
  const [weekDraft, setWeek] = useState<NumberDraft>({ text: String(firstWeek) });
  const [volumeDraft, setVolume] = useState<NumberDraft>({ text: USUAL_CAN[notation.units] });
  // Undefined until a phase is chosen; the empty name stands for a phase with no rows of its own.
  const [phaseName, setPhaseName] = useState(
    position && (phases.find((name) => sameName(name, position.phaseName ?? '')) ?? ''),
  );
  const week = readWeek(weekDraft, notation);
  const volume = readCanVolume(volumeDraft, notation);
  const waterMl = volume.value;
  const needsPhase = phases.length > 0 && phaseName === undefined;
  const doses =
    week.value && !needsPhase ? dosesIn(rows, { week: week.value, phaseName }) : undefined;

  return (
    <SheetPage>
      <Fields>
        <NumberField
          label="Week"
          inputMode="numeric"
          value={weekDraft}
          onChange={setWeek}
          error={week.error}
          style={layout.fill}
        />
        <QuantityField
          label="Water in the can"
          quantity="can"
          value={volumeDraft}
          onChange={setVolume}
          error={volume.error}
          style={layout.fill}
        />
      </Fields>
      {phases.length > 0 && (
        <Choices
          label="Phase"
          options={[
            ...phases.map((name) => ({ label: name, value: name })),
            { label: 'Another phase', value: '' },
          ]}
          value={phaseName}
          onChange={setPhaseName}
        />
      )}
      <Label kind="caption" style={layout.divided}>
        Add to the can
      </Label>
      {!doses || !waterMl ? (
        <Label kind="small">
          {needsPhase ? 'Choose the phase that your crop is in.' : 'Enter a week and the water.'}
        </Label>
      ) : doses.length === 0 ? (
        <Label kind="small">{NO_FEED}</Label>
      ) : (
        doses.map(({ product, dosePerL, unit }) => (
          <NamedValue
            key={unit + product}
            name={product}
            value={amountText(amountFor(dosePerL, waterMl), { unit }, notation)}
          />
        ))
      )}
    </SheetPage>
  );
}

export function MixButton({ disabled, ...mix }: MixProps & { disabled?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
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
        <Sheet title="Mix for my can" onClose={() => setIsOpen(false)}>
          <Mix {...mix} />
        </Sheet>
      )}
    </>
  );
}
