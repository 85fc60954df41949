import { useState } from 'react';
import { ThresholdField } from '@/components/shared/watering/ThresholdField';
import { useEntrySaving } from '@/hooks/useEntrySaving';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { readWeight } from '@/rules/input/fields';
import { quantityDraft } from '@/rules/input/units';
import { InPlaceEditor, type CareEditorProps } from './InPlaceEditor';

export function ThresholdEditor({ plant, summary, onDone }: CareEditorProps) {
  const notation = useNotation();
  const run = useSingleRun();
  const saveEntries = useEntrySaving((write) => run(() => write().then(onDone)));
  const [draft, setDraft] = useState(quantityDraft(summary.pot.thresholdG, 'weight', notation));
  const { value: thresholdG, error } = readWeight(draft, notation);

  return (
    <InPlaceEditor
      name="threshold"
      isDirty={thresholdG !== summary.pot.thresholdG}
      onSave={error ? undefined : () => saveEntries({ inputs: [{ plant, thresholdG }] })}
      onCancel={onDone}
    >
      <ThresholdField
        autoFocus
        value={draft}
        readingG={summary.weighing?.weightBeforeG}
        onChange={setDraft}
      />
    </InPlaceEditor>
  );
}
