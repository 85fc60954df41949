import { Choices } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Notice';
import type { EntryAdvice } from '@/hooks/useEntryAdvice';

const ANSWERS = [
  { label: 'Flush', value: true },
  { label: 'It stayed in', value: false },
];

interface EntryHintsProps {
  advice: EntryAdvice;
  isFlush: boolean | undefined;
  onChange(patch: { isFlush: boolean | undefined }): void;
}

/** Doubts about what was typed, and the two answers for water that may have run off. */
export function EntryHints({ advice, isFlush, onChange }: EntryHintsProps) {
  const flush =
    advice.flush ?? (isFlush === undefined ? null : 'Enter all the water that went in.');
  const text = [advice.hint, flush].filter(Boolean).join(' ');
  if (!text) return null;
  return (
    <Hint text={text}>
      {(flush || advice.doubtsWater) && (
        <Choices
          label="What became of the water"
          options={ANSWERS}
          value={isFlush}
          onChange={(answer) => onChange({ isFlush: answer === isFlush ? undefined : answer })}
        />
      )}
    </Hint>
  );
}
