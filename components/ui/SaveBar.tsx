import { Button } from './Button';
import { Label } from './Label';

const FIX_MARKED = 'Fix the marked field to save.';

interface SaveBarProps {
  /** Absent while the form cannot be saved. */
  onSave: (() => unknown) | undefined;
  /** Why it cannot. */
  blocker?: string;
  /** What saving will do. */
  note?: string;
}

export function SaveBar({ onSave, blocker = FIX_MARKED, note }: SaveBarProps) {
  const text = onSave ? note : blocker;
  return (
    <>
      {text ? (
        <Label kind="caption" numberOfLines={3}>
          {text}
        </Label>
      ) : null}
      <Button label="Save" tone="primary" disabled={!onSave} onPress={() => onSave?.()} />
    </>
  );
}
