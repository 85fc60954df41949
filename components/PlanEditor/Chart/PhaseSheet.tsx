import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { findByName, readUniqueName } from '@/rules/input/fields';
import { sectionTitle } from '@/rules/plans/chart/columns';
import type { Chart, ChartSection, Table } from '@/rules/plans/chart/layout';
import { addPhase, moveEarlier, namePhase, removeSection } from '@/rules/plans/chart/sectionEdits';
import { distinctNames } from '@/rules/plans/dosing';
import type { ChangeDoses } from '../usePlanDraft';

const ON_MOST_BOTTLES = ['Grow', 'Bloom'];

interface PhaseSheetProps {
  chart: Chart;
  /** Absent for a new phase. */
  section?: ChartSection;
  /** The phases of the attached crops. */
  phaseNames: readonly string[];
  onChange: ChangeDoses;
  onClose(): void;
}

function PhaseForm({ chart, section, phaseNames, onChange, onClose }: PhaseSheetProps) {
  const [typed, setTyped] = useState(section?.phaseName ?? '');
  const others = chart.sections
    .filter((one) => one !== section && one.period === 'phaseWeeks')
    .map((one) => ({ name: sectionTitle(one) }));
  const { value: name, error } = readUniqueName(typed, others);
  const isPhase = section?.period === 'phaseWeeks';
  const offered = distinctNames([...phaseNames, ...ON_MOST_BOTTLES]).filter(
    (one) => !findByName([...others, { name: typed }], one),
  );

  function apply(table: Table, label?: string) {
    onClose();
    onChange(table, { label });
  }
  const nameIt = (phase: string) =>
    apply(section ? namePhase(chart, section, phase) : addPhase(chart, phase));

  return (
    <SheetPage>
      <Field
        label="Phase name"
        autoFocus={!section}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => name && nameIt(name)}
        error={error}
      />
      {offered.length > 0 && (
        <Wrap>
          {offered.map((one) => (
            <Chip key={one} label={one} onPress={() => nameIt(one)} />
          ))}
        </Wrap>
      )}
      <Label kind="small">
        {section && !isPhase && 'These weeks count from the crop’s start. '}A phase’s weeks count
        from the day that a crop enters it, and its last week lasts until the phase ends.
      </Label>
      <Button
        label={isPhase ? 'Rename phase' : section ? 'Make these weeks a phase' : 'Add this phase'}
        tone="primary"
        disabled={!name}
        onPress={() => name && nameIt(name)}
      />
      {section && section !== chart.sections[0] && (
        <Button
          label="Move earlier"
          icon="arrow-left"
          onPress={() => apply(moveEarlier(chart, section))}
        />
      )}
      {section && (
        <Button
          label={isPhase ? 'Remove phase' : 'Remove these weeks'}
          icon="trash-can-outline"
          tone="danger"
          onPress={() => apply(removeSection(chart, section), `${sectionTitle(section)} removed`)}
        />
      )}
    </SheetPage>
  );
}

export const PhaseSheet = (props: PhaseSheetProps) => (
  <Sheet title={props.section ? sectionTitle(props.section) : 'New phase'} onClose={props.onClose}>
    <PhaseForm {...props} />
  </Sheet>
);
