import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Field, NumberField } from '@/components/ui/Field';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fields, layout, Row, Stack } from '@/components/ui/layout';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import {
  checkPhase,
  draftPhaseDates,
  type CropDraft,
  type PhaseDraft,
} from '@/rules/crops/cropForm';
import { LIMITS } from '@/rules/input/limits';
import { patchById, withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { daySpanText } from '@/utils/wording';

export function PhaseRows({ draft, edit }: { draft: CropDraft; edit: EditDraft<CropDraft> }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const { phases } = draft;
  const dates = draftPhaseDates(draft, notation);
  const add = () =>
    edit({
      phases: [
        ...phases,
        { id: newId(), name: `Phase ${phases.length + 1}`, days: { text: '30' } },
      ],
    });

  function moveUp(phase: PhaseDraft, index: number) {
    const others = withoutId(phases, phase.id);
    others.splice(index - 1, 0, phase);
    edit({ phases: others });
  }

  return (
    <Card>
      <Heading>Phases</Heading>
      {phases.map((phase, index) => {
        const fields = checkPhase(phase, notation);
        const dated = dates[index];
        const change = (patch: Partial<PhaseDraft>) =>
          edit({ phases: patchById(phases, phase.id, patch) });
        return (
          <Stack key={phase.id} style={layout.divided}>
            <Fields>
              <Field
                label="Phase name"
                value={phase.name}
                onChange={(name) => change({ name })}
                error={fields.name.error}
                style={styles.name}
              />
              <NumberField
                label="Duration in days"
                caption="Days"
                inputMode="numeric"
                value={phase.days}
                onChange={(days) => change({ days })}
                error={fields.durationDays.error}
                style={layout.fill}
              />
            </Fields>
            <Row>
              <Label kind="strong" style={layout.fill}>
                {dated ? daySpanText(dated.startDate, dated.endDate, today) : 'No dates yet'}
              </Label>
              {index > 0 && (
                <IconButton
                  label={`Move phase ${index + 1} up`}
                  icon="arrow-up"
                  onPress={() => moveUp(phase, index)}
                />
              )}
              {phases.length > 1 && (
                <IconButton
                  label={`Remove phase ${index + 1}`}
                  icon="trash-can-outline"
                  onPress={() => edit({ phases: withoutId(phases, phase.id) })}
                />
              )}
            </Row>
          </Stack>
        );
      })}
      {phases.length < LIMITS.phases ? (
        <Button label="Add phase" icon="plus" onPress={add} />
      ) : (
        <Label kind="small">A crop has at most {LIMITS.phases} phases.</Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 2.4, minWidth: 0 } });
