// The two ways to say which week is mixed: on a crop's calendar, or on the bare plan.
import { useState, type ReactNode } from 'react';
import { Choices } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Fields, layout } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import type { Season } from '@/rules/crops/phases';
import { readWeek } from '@/rules/input/fields';
import type { NumberDraft } from '@/rules/input/units';
import {
  distinctNames,
  dosesIn,
  isPhaseRow,
  phaseNamesIn,
  weekSpan,
  type Dose,
} from '@/rules/plans/dosing';
import { mixCalendar } from '@/rules/plans/mixCalendar';
import { planOn, weekDaysText, weekText } from '@/rules/plans/planWeek';
import type { PlanPhase } from '@/types/planRecords';
import type { DoseRow } from '@/types/records';

export interface MixCrop {
  id: string;
  name: string;
  archived: boolean;
  season: Season;
}

interface MixWeekProps {
  rows: readonly DoseRow[];
  phases: readonly PlanPhase[];
  canField: ReactNode;
  children(doses: readonly Dose[], note?: string): ReactNode;
}

const NO_WEEK = 'Enter a week.';

function useWeekField(label: string, first: number) {
  const [draft, setDraft] = useState<NumberDraft>({ text: String(first) });
  const { value, error } = readWeek(draft, useNotation());
  return {
    value,
    set: (week: number) => setDraft({ text: String(week) }),
    props: { label, error, value: draft, onChange: setDraft, inputMode: 'numeric' as const },
  };
}

export function CropWeek(props: MixWeekProps & { crop: MixCrop }) {
  const { rows, phases, crop, canField, children } = props;
  const today = useSelect(selectToday);
  const calendar = mixCalendar(rows, crop.season, today);
  const [near, setNear] = useState(calendar.firstDay);
  const week = useWeekField('Week', calendar.weekOf(near));
  const day = week.value ? calendar.dayIn(week.value, near) : undefined;
  const planDay = day ? planOn(rows, crop.season, day, phases) : undefined;

  function moveTo(phaseDay: string) {
    setNear(phaseDay);
    week.set(calendar.weekOf(phaseDay));
  }

  return (
    <>
      <Fields>
        <NumberField
          {...week.props}
          caption={calendar.caption(near)}
          // A week past the phase's end is renamed as one of the next phase.
          onBlur={() => day && moveTo(day)}
          style={layout.fill}
        />
        {canField}
      </Fields>
      {phaseNamesIn(rows).length > 0 && (
        <Choices
          label="Phase"
          options={calendar.phaseDays(day ?? near)}
          value={day ?? near}
          onChange={moveTo}
        />
      )}
      {planDay?.week && (
        <Label kind="small">
          {crop.name}, {weekText(planDay.week)}: {weekDaysText(planDay.week, today)}
        </Label>
      )}
      {planDay ? children(planDay.coming ?? planDay.doses, planDay.note) : children([], NO_WEEK)}
    </>
  );
}

export function PlanWeek({ rows, phases: stored, canField, children }: MixWeekProps) {
  const names = distinctNames([...stored.map(({ name }) => name), ...phaseNamesIn(rows)]);
  const phases = names.map((name) => ({ label: name, value: name }));
  const cropWeeks = weekSpan(rows);
  const week = useWeekField('Week', cropWeeks?.from ?? 1);
  const weekOfPhase = useWeekField('Week of the phase', 1);
  // Undefined until a phase is chosen; the empty name stands for a phase with no rows of its own.
  const [phaseName, setPhaseName] = useState(cropWeeks ? undefined : phases[0]?.value);
  const countsBoth =
    cropWeeks && rows.some((row) => isPhaseRow(row) && (row.weekFrom > 1 || row.weekTo));
  const phaseWeek = (countsBoth ? weekOfPhase : week).value;

  function result() {
    if (!week.value || !phaseWeek) return children([], NO_WEEK);
    if (phases.length > 0 && phaseName === undefined) {
      return children([], 'Choose the phase that your crop is in.');
    }
    const doses = dosesIn(rows, { week: week.value, phaseName, phaseWeek });
    return children(doses, doses.length > 0 ? undefined : 'The plan has no feed in this week.');
  }

  return (
    <>
      <Fields>
        <NumberField
          {...week.props}
          caption={phaseName && !cropWeeks ? `Week of ${phaseName}` : undefined}
          style={layout.fill}
        />
        {canField}
      </Fields>
      {phases.length > 0 && (
        <Choices
          label="Phase"
          options={cropWeeks ? [...phases, { label: 'Another phase', value: '' }] : phases}
          value={phaseName}
          onChange={setPhaseName}
        />
      )}
      {countsBoth && <NumberField {...weekOfPhase.props} />}
      {result()}
    </>
  );
}
