import { useState } from 'react';
import { Choices } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useUndoable } from '@/hooks/useUndoable';
import { firstCheckDays } from '@/redux/selectors/guide';
import { changePlant } from '@/redux/thunks/plants';
import { readRhythmDays } from '@/rules/input/fields';
import { BLANK, isBlank, numberDraft } from '@/rules/input/units';
import { learnedRhythm } from '@/rules/watering/checkDay';
import { rhythmText } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { InPlaceEditor, type CareEditorProps } from './InPlaceEditor';

const WITHOUT_DAYS = [
  { label: 'Follow my waterings', value: null },
  { label: 'Never', value: 'never' },
] as const;

export function RhythmEditor({ plant, summary, onDone }: CareEditorProps) {
  const notation = useNotation();
  const run = useSingleRun();
  const undoable = useUndoable();
  const stored = plant.rhythm;
  const [days, setDays] = useState(
    typeof stored === 'number' ? numberDraft(stored, notation) : BLANK,
  );
  const [otherwise, setOtherwise] = useState(stored === 'never' ? stored : null);
  const typed = isBlank(days) ? undefined : readRhythmDays(days, notation);
  const chosen = typed ? typed.value : otherwise;
  const learned = learnedRhythm(summary, firstCheckDays(plant.speciesKey)).days;

  const save = (rhythm: Plant['rhythm']) =>
    run(async () => {
      const change =
        rhythm === 'never' ? 'no more checks' : `check ${rhythmText(rhythm ?? learned)}`;
      await undoable(changePlant(plant.id, { rhythm }), `${plant.name}: ${change}`);
      onDone();
    });

  return (
    <InPlaceEditor
      name="rhythm"
      isDirty={chosen !== stored}
      onSave={chosen === undefined ? undefined : () => save(chosen)}
      onCancel={onDone}
    >
      <NumberField
        label="Rhythm"
        caption="Rhythm: check this long after a watering"
        unit="days"
        inputMode="numeric"
        value={days}
        onChange={setDays}
        error={typed?.error}
      />
      <Choices
        label="With no set days"
        options={WITHOUT_DAYS}
        value={typed ? undefined : otherwise}
        onChange={(value) => {
          setDays(BLANK);
          setOtherwise(value ?? null);
        }}
      />
      <Label kind="small">
        Following your waterings gives a check {rhythmText(learned)} at present.
      </Label>
    </InPlaceEditor>
  );
}
