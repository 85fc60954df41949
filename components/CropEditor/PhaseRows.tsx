import { memo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Row } from '@/components/ui/layout';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { EditDraft } from '@/hooks/useDraft';
import { useLatest } from '@/hooks/useLatest';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import type { CropDraft } from '@/rules/crops/cropForm';
import {
  draftPhaseDates,
  phaseDrafts,
  withPhaseAt,
  type PhaseDraft,
} from '@/rules/crops/phaseForm';
import { numberedName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { daySpanText } from '@/utils/wording';
import { PhaseFields } from './PhaseFields';

const ADDED_PHASE_DAYS = 30;

interface PhaseRowsProps extends Pick<CropDraft, 'startDate' | 'phases'> {
  edit: EditDraft<CropDraft>;
  fieldRef: FieldRef;
}

export const PhaseRows = memo(function PhaseRows(props: PhaseRowsProps) {
  const { startDate, phases, edit, fieldRef } = props;
  const today = useSelect(selectToday);
  const dates = draftPhaseDates({ startDate, phases }, useNotation());
  const [removed, setRemoved] = useState<readonly { phase: PhaseDraft; index: number }[]>([]);
  const hasRoom = phases.length < LIMITS.phases;

  function add() {
    const taken = [...phases, ...removed.map(({ phase }) => phase)];
    const name = numberedName('Phase', taken, (number) => ` ${phases.length + number}`);
    edit({
      phases: [...phases, ...phaseDrafts([{ name, durationDays: ADDED_PHASE_DAYS }], newId)],
    });
  }

  const remove = useLatest((index: number) => {
    const phase = phases[index]!;
    setRemoved([...removed, { phase, index }]);
    edit({ phases: withoutId(phases, phase.id) });
  });

  const rows = phases.map((phase, index) => {
    const dated = dates[index];
    return (
      <PhaseFields
        key={phase.id}
        phase={phase}
        index={index}
        dates={dated ? daySpanText(dated.startDate, dated.endDate, today) : 'No dates yet'}
        edit={edit}
        fieldRef={fieldRef}
        onRemove={phases.length > 1 ? remove : undefined}
      />
    );
  });

  const last = removed.at(-1);
  if (last && hasRoom) {
    const undo = () => {
      setRemoved(removed.slice(0, -1));
      edit({ phases: withPhaseAt(phases, last.phase, last.index) });
    };
    rows.splice(
      last.index,
      0,
      <Row key="removed" style={layout.divided}>
        <Label aria-live="polite" kind="small" style={layout.fill}>
          {last.phase.name.trim() || 'Phase'} removed
        </Label>
        <Button label="Undo" icon="undo" onPress={undo} />
      </Row>,
    );
  }

  return (
    <Card>
      <Heading>Phases</Heading>
      {rows}
      {hasRoom ? (
        <Button label="Add phase" icon="plus" onPress={add} />
      ) : (
        <Label kind="small">A crop has at most {LIMITS.phases} phases.</Label>
      )}
    </Card>
  );
});
