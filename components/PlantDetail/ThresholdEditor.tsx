import { ThresholdField } from '@/components/shared/watering/ThresholdField';
import { Button } from '@/components/ui/Button';
import { layout, Stack, Wrap } from '@/components/ui/layout';
import { useDraft } from '@/hooks/useDraft';
import { useLeaveGuard } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch } from '@/hooks/useStore';
import { setThreshold } from '@/redux/thunks/waterings';
import { readWeight } from '@/rules/input/fields';
import { quantityDraft } from '@/rules/input/units';
import type { Plant } from '@/types/records';
import { hapticSaved } from '@/utils/haptics';

interface ThresholdEditorProps {
  plant: Plant;
  weightG: number | null | undefined;
  onDone(): void;
}

export function ThresholdEditor({ plant, weightG, onDone }: ThresholdEditorProps) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const run = useSingleRun();
  const { draft, edit, isDirty } = useDraft(() => ({
    threshold: quantityDraft(plant.dryThresholdG, 'weight', notation),
  }));
  useLeaveGuard(isDirty);
  const { value } = readWeight(draft.threshold, notation);
  const isSet = plant.dryThresholdG !== null;

  const save = (thresholdG: number | null) =>
    run(async () => {
      await dispatch(setThreshold(plant, thresholdG));
      hapticSaved();
      onDone();
    });

  return (
    <Stack style={layout.divided}>
      <ThresholdField
        value={draft.threshold}
        weightG={weightG}
        autoFocus={isSet}
        onChange={(threshold) => edit({ threshold })}
      />
      <Wrap>
        {isSet && <Button label="Cancel" onPress={onDone} style={layout.grow} />}
        {isDirty && (
          <Button
            label="Save threshold"
            tone="primary"
            disabled={value === undefined}
            onPress={() => save(value ?? null)}
            style={layout.grow}
          />
        )}
      </Wrap>
    </Stack>
  );
}
