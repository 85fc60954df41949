import { Chip } from '@/components/ui/Chip';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { readWater } from '@/rules/input/fields';
import { waterText } from '@/rules/input/units';
import {
  takesCopyOf,
  withCopiesOf,
  type RoundDraft,
  type RoundRow,
} from '@/rules/watering/roundForm';

interface SameForAllProps {
  rows: readonly RoundRow[];
  /** The row whose water was typed last. */
  typedId: string | undefined;
  edit: EditDraft<RoundDraft>;
}

export function SameForAll({ rows, typedId, edit }: SameForAllProps) {
  const notation = useNotation();
  const typed = rows.find(({ id }) => id === typedId);
  const ml = typed && readWater(typed.water, notation).value;
  if (!ml || !rows.some((row) => takesCopyOf(typed, row))) return null;
  return (
    <Chip
      label={`Same for all: ${waterText(ml, notation)}${typed.isFlush ? ', a flush' : ''}`}
      onPress={() => edit({ rows: withCopiesOf(typed, rows) })}
    />
  );
}
