import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field, NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Fields, layout, Wrap } from '@/components/ui/layout';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import { useNotation } from '@/hooks/useNotation';
import { findByName, readPhaseWeeks, readUniqueName } from '@/rules/input/fields';
import { BLANK, isBlank, numberDraft } from '@/rules/input/units';
import { sectionTitle } from '@/rules/plans/chart/columns';
import type { Chart, ChartSection, Table } from '@/rules/plans/chart/layout';
import {
  addPhase,
  lengthOf,
  moveEarlier,
  removeSection,
  setPhase,
} from '@/rules/plans/chart/sectionEdits';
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
  const notation = useNotation();
  const known = section && lengthOf(section);
  const [length, setLength] = useState(known ? numberDraft(known, notation) : BLANK);
  const weeks = isBlank(length) ? undefined : readPhaseWeeks(length, notation);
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
  function nameIt(chosen: string) {
    if (weeks?.error) return setTyped(chosen);
    const phase = { name: chosen, weeks: weeks?.value ?? null };
    apply(section ? setPhase(chart, section, phase) : addPhase(chart, phase));
  }

  return (
    <SheetPage>
      <Fields>
        <Field
          label="Phase name"
          autoFocus={!section}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => name && nameIt(name)}
          error={error}
          style={styles.name}
        />
        <NumberField
          label="Length in weeks"
          caption="Weeks"
          placeholder="Not set"
          inputMode="numeric"
          value={length}
          onChange={setLength}
          error={weeks?.error}
          style={layout.fill}
        />
      </Fields>
      {offered.length > 0 && (
        <Wrap>
          {offered.map((one) => (
            <Chip key={one} label={one} onPress={() => nameIt(one)} />
          ))}
        </Wrap>
      )}
      <Label kind="small">
        {section && !isPhase && 'These weeks count from the crop’s start. '}A phase’s weeks count
        from the day that a crop enters it, and its last week lasts until the phase ends. Its length
        grows with the weeks that you type. With none, a crop asks for it.
      </Label>
      <Button
        label={isPhase ? 'Save phase' : section ? 'Make these weeks a phase' : 'Add this phase'}
        tone="primary"
        disabled={!name || Boolean(weeks?.error)}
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

const styles = StyleSheet.create({ name: { flex: 2.4, minWidth: 0 } });
