import { useState } from 'react';
import { Choices } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { readName } from '@/rules/input/fields';
import { weeksText } from '@/rules/plans/pastedChart/chartSummary';
import type { ChartChoices } from '@/rules/plans/pastedChart/choices';
import type { ChartPart } from '@/rules/plans/pastedChart/parts';

const COUNTS = [
  { label: 'Crop weeks', value: 'cropWeeks' },
  { label: 'A phase', value: 'phase' },
  { label: 'Left out', value: 'nothing' },
] as const;

interface PartChoiceProps {
  part: ChartPart;
  onChoose(choice: ChartChoices['parts'][number]): void;
}

/** What a table, or a run of its weeks, counts. */
export function PartChoice({ part, onChoose }: PartChoiceProps) {
  const { counts, name, heading } = part;
  const [wasOpened, setIsOpen] = useState(false);
  const isOpen = wasOpened || (counts === 'phase' && !heading);
  const label = heading && counts !== 'phase' ? `${weeksText(part)}, “${name}”` : weeksText(part);
  const value =
    counts === 'phase' ? `Phase ${name}` : COUNTS.find((each) => each.value === counts)!.label;
  return (
    <Stack>
      <SelectField label={label} value={value} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <Choices
          label={`${label} count as`}
          options={COUNTS}
          value={counts}
          onChange={(chosen) => onChoose({ counts: chosen })}
        />
      )}
      {isOpen && counts === 'phase' && (
        <Field
          label="Phase name"
          value={name}
          error={readName(name).error}
          onChange={(typed) => onChoose({ name: typed })}
        />
      )}
    </Stack>
  );
}
