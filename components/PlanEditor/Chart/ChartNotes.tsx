import { Label } from '@/components/ui/Label';
import { Hint } from '@/components/ui/Notice';
import { colors } from '@/components/ui/theme';
import type { Chart } from '@/rules/plans/chart/layout';
import { phasesOf } from '@/rules/plans/chart/storedPhases';
import { isActive, isPhaseRow } from '@/rules/plans/dosing';
import type { RowDraft } from '@/rules/plans/planForm';
import { count, nameList } from '@/utils/wording';
import type { PlanCrops } from '../usePlanCrops';
import { usePlanWarnings } from '../usePlanWarnings';

const MOST_NAMED = 3;

function helpFor({ lines, sections }: Chart) {
  if (lines.length === 0) return 'Add each product on your bottle’s chart, and type its doses.';
  return lines.some((line) => line.typedIn)
    ? 'In a new line, a dose carries on until you type another, or 0. Keep tapping Next to add weeks.'
    : `Tap a dose to change it. Swipe for more ${sections.length > 1 ? 'phases' : 'weeks'}.`;
}

interface ChartNotesProps {
  chart: Chart;
  rows: readonly RowDraft[];
  crops: PlanCrops;
}

export function ChartNotes({ chart, rows, crops }: ChartNotesProps) {
  const { summary } = usePlanWarnings(rows, crops);
  const phases = chart.sections
    .map((one) => ({ ...one, weekFrom: 1, weekTo: null }))
    .filter(isPhaseRow);
  const places = crops.positions.map((at) => ({
    name: phases.some((phase) => isActive(phase, at))
      ? `${at.name} in ${at.phaseName} week ${at.phaseWeek}`
      : `${at.name} in week ${at.week}`,
  }));
  const lengths = phasesOf(chart).map(
    ({ name, weeks }) => `${name} ${weeks ? count(weeks, 'week') : 'has no length yet'}`,
  );
  const more = summary.length > MOST_NAMED ? ['There are more under Rows.'] : [];
  return (
    <>
      <Label kind="caption">{helpFor(chart)}</Label>
      {lengths.length > 0 && <Label kind="caption">Phases: {lengths.join(', ')}.</Label>}
      {places.length > 0 && (
        <Label kind="caption" color={colors.coralInk}>
          Now: {nameList(places, MOST_NAMED)}
        </Label>
      )}
      {summary.length > 0 && <Hint text={[...summary.slice(0, MOST_NAMED), ...more].join('\n')} />}
    </>
  );
}
