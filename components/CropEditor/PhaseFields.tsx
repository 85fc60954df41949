import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Fields, layout, Row, Stack } from '@/components/ui/layout';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import type { CropDraft } from '@/rules/crops/cropForm';
import { checkPhase, withPhaseAt, type PhaseDraft } from '@/rules/crops/phaseForm';
import { patchById } from '@/utils/lists';

interface PhaseFieldsProps {
  phase: PhaseDraft;
  index: number;
  dates: string;
  edit: EditDraft<CropDraft>;
  fieldRef: FieldRef;
  onRemove?(index: number): void;
}

export const PhaseFields = memo(function PhaseFields(props: PhaseFieldsProps) {
  const { phase, index, dates, edit, fieldRef, onRemove } = props;
  const fields = checkPhase(phase, useNotation());
  const change = (patch: Partial<PhaseDraft>) =>
    edit(({ phases }) => ({ phases: patchById(phases, phase.id, patch) }));
  return (
    <Stack style={layout.divided}>
      <Fields>
        <Field
          ref={fieldRef('phases', `${phase.id} name`)}
          label="Phase name"
          value={phase.name}
          onChange={(name) => change({ name })}
          error={fields.name.error}
          style={styles.name}
        />
        <NumberField
          ref={fieldRef('phases', `${phase.id} durationDays`)}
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
          {dates}
        </Label>
        {index > 0 && (
          <IconButton
            label={`Move phase ${index + 1} up`}
            icon="arrow-up"
            onPress={() =>
              edit(({ phases }) => ({ phases: withPhaseAt(phases, phase, index - 1) }))
            }
          />
        )}
        {onRemove && (
          <IconButton
            label={`Remove phase ${index + 1}`}
            icon="trash-can-outline"
            onPress={() => onRemove(index)}
          />
        )}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({ name: { flex: 2.4, minWidth: 0 } });
