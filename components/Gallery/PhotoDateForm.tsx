import { useState } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';
import { useLeaveGuard } from '@/hooks/useFormExit';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectNow } from '@/redux/selectors/records';
import { redatePhoto } from '@/redux/thunks/photos';
import { readPhotoDay } from '@/rules/crops/photos';
import type { Photo } from '@/types/records';
import { dayOf } from '@/utils/days';

export function PhotoDateForm({ photo, onDone }: { photo: Photo; onDone(): void }) {
  const run = useSingleRun();
  const change = useUndoable();
  const now = useSelect(selectNow);
  const [day, setDay] = useState(dayOf(photo.takenAt));
  const isDirty = day !== dayOf(photo.takenAt);
  useLeaveGuard(isDirty);
  const { value: takenAt, error } = readPhotoDay(day, photo, now);

  const save = () =>
    run(async () => {
      if (isDirty) await change(redatePhoto(photo, takenAt!), 'Date changed');
      onDone();
    });

  return (
    <>
      <DateField
        label="Date taken"
        mode="date"
        value={day}
        lastDay={dayOf(now)}
        error={error}
        onChange={setDay}
      />
      <Wrap>
        <Button label="Cancel" onPress={onDone} style={layout.grow} />
        <Button
          label="Save"
          tone="primary"
          disabled={takenAt === undefined}
          onPress={save}
          style={layout.grow}
        />
      </Wrap>
    </>
  );
}
