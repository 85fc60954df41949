import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { layout, Row } from '@/components/ui/layout';
import { SaveBar } from '@/components/ui/SaveBar';
import { useFormExit } from '@/hooks/useFormExit';
import { useAppDispatch } from '@/hooks/useStore';
import { savePlan } from '@/redux/thunks/plans';
import { phasesOf } from '@/rules/plans/chart/storedPhases';
import { hapticSaved } from '@/utils/haptics';
import { showDone } from '@/utils/toast';
import { nameList } from '@/utils/wording';
import { CellBar } from './Chart/CellBar';
import type { ChartCursor } from './Chart/useChartCursor';
import type { OpeningPlan } from './openingPlan';
import { useAttachQuestion } from './useAttachQuestion';
import type { PlanDraft } from './usePlanDraft';
import { useStrongDoseQuestion } from './useStrongDoseQuestion';

interface PlanFooterProps {
  opening: OpeningPlan;
  draft: PlanDraft;
  /** Absent while the name is missing or taken. */
  name: string | undefined;
  crops: readonly { name: string }[];
  cursor: ChartCursor;
  onPastLastLine(): void;
}

export function PlanFooter({
  opening,
  draft,
  name,
  crops,
  cursor,
  onPastLastLine,
}: PlanFooterProps) {
  const { fields, doses, rows, lastStep } = draft;
  const dispatch = useAppDispatch();
  const finish = useFormExit(draft.isDirty);
  const askToAttach = useAttachQuestion();
  const acceptsDoses = useStrongDoseQuestion(opening.doses.rows, draft.notation);

  async function save(checkedName: string) {
    if (!(await acceptsDoses(rows))) return;
    const { id, source } = opening.plan;
    const { sourceSpeciesKey, dosesPer, feeds, productEdits, ownFeed, isPasted } = doses;
    const plan = {
      id,
      source,
      sourceSpeciesKey,
      name: checkedName,
      feeds,
      dosesPer,
      phases: phasesOf(cursor.chart),
    };
    const { growthStart, spring } = opening;
    const attachments = await askToAttach(fields.cropIds, { ...plan, rows, growthStart, isPasted });
    if (!attachments) return;
    const extras = { productEdits, ownFeed: ownFeed?.name ?? null, spring };
    await finish(async () => {
      await dispatch(savePlan(plan, rows, attachments, extras));
      hapticSaved();
      showDone('Plan saved');
    });
  }

  const faultyRow = doses.rows.findIndex((row) => row.errors) + 1;
  const onSave = name && !faultyRow ? () => save(name) : undefined;
  const note = crops.length > 0 ? `Changes affect ${nameList(crops)}.` : undefined;
  const blocker = name
    ? `Under Rows, row ${faultyRow} is unfinished or marked.`
    : 'Give the plan a name of its own.';

  if (cursor.open) {
    return (
      <CellBar
        draft={draft}
        cursor={cursor}
        open={cursor.open}
        onSave={onSave}
        note={onSave ? undefined : blocker}
        onPastLastLine={onPastLastLine}
      />
    );
  }
  return (
    <>
      {lastStep?.label && (
        <Row>
          <Label kind="strong" aria-live="polite" style={layout.fill}>
            {lastStep.label}
          </Label>
          <Button label="Undo" icon="undo" onPress={lastStep.undo} />
        </Row>
      )}
      <SaveBar onSave={onSave} note={note} blocker={blocker} />
    </>
  );
}
