import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout, Stack, Wrap } from '@/components/ui/layout';
import { useLeaveGuard } from '@/hooks/useFormExit';
import type { LogSummary } from '@/rules/watering/logSummary';
import type { Plant } from '@/types/records';

export interface CareEditorProps {
  plant: Plant;
  summary: LogSummary;
  onDone(): void;
}

interface InPlaceEditorProps {
  /** What is saved, for the button. */
  name: string;
  isDirty: boolean;
  /** Absent while the input has an error. */
  onSave: (() => unknown) | undefined;
  onCancel(): void;
  children: ReactNode;
}

export function InPlaceEditor({ name, isDirty, onSave, onCancel, children }: InPlaceEditorProps) {
  useLeaveGuard(isDirty);
  return (
    <Stack style={layout.divided}>
      {children}
      <Wrap>
        <Button label="Cancel" onPress={onCancel} style={layout.grow} />
        <Button
          label={`Save ${name}`}
          tone="primary"
          disabled={!isDirty || !onSave}
          onPress={() => onSave?.()}
          style={layout.grow}
        />
      </Wrap>
    </Stack>
  );
}
