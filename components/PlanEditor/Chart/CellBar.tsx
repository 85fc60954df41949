import { SpoonFractions } from '@/components/shared/products/SpoonFractions';
import { Button, IconButton } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Label } from '@/components/ui/Label';
import { Fill, layout, Row } from '@/components/ui/layout';
import { nextStart } from '@/rules/plans/chart/columns';
import { canSplit, splitColumn } from '@/rules/plans/chart/sectionEdits';
import { doseLabel } from '@/rules/plans/doseUnits';
import { periodText } from '@/rules/plans/dosing';
import type { PlanDraft } from '../usePlanDraft';
import type { ChartCursor, OpenCell } from './useChartCursor';

// On the way to ".5".
const LONE_MARK = /^[.,]$/;

interface CellBarProps {
  draft: PlanDraft;
  cursor: ChartCursor;
  open: OpenCell;
  onSave: (() => unknown) | undefined;
  /** Why the plan cannot be saved. */
  note: string | undefined;
  onPastLastLine(): void;
}

/** The footer while a cell is open: where the cursor is, and the keys that a number pad lacks. */
export function CellBar({ draft, cursor, open, onSave, note, onPastLastLine }: CellBarProps) {
  const { chart, moveTo } = cursor;
  const { cell, line, column, typing } = open;
  const isWrong = Boolean(typing?.error);
  const start = nextStart(chart, cell);

  function split() {
    draft.change(splitColumn(chart, column));
    moveTo({ ...cell });
  }

  return (
    <>
      <Row>
        <Fill>
          <Label kind="strong" numberOfLines={1}>
            {periodText(column)}
          </Label>
          <Label kind="caption">
            {doseLabel(line, draft.notation.per)} of {line.product}
          </Label>
        </Fill>
        {canSplit(column) && <Button label="Split weeks" disabled={isWrong} onPress={split} />}
        <IconButton label="Done" icon="keyboard-close" onPress={cursor.closeCell} />
      </Row>
      <SpoonFractions measure={line} text={typing?.text ?? ''} onChange={open.type} />
      {typing?.error && !LONE_MARK.test(typing.text) ? (
        <ErrorText>{typing.error}</ErrorText>
      ) : (
        note && (
          <Label kind="caption" numberOfLines={1}>
            {note}
          </Label>
        )
      )}
      <Row>
        <Button label="Save" disabled={!onSave || isWrong} onPress={() => onSave?.()} />
        <Button
          label={start?.line === cell.line ? 'Next phase' : 'Next product'}
          disabled={isWrong}
          onPress={() => (start ? moveTo(start) : onPastLastLine())}
          style={layout.grow}
        />
        <Button
          label="Next"
          tone="primary"
          repeats
          disabled={isWrong}
          onPress={open.next}
          style={layout.grow}
        />
      </Row>
    </>
  );
}
