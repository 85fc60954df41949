import { memo, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { UnitToggle } from '@/components/Products/UnitToggle';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field, NumberField } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Card, Fields, layout, Row, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { colors } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { sameName } from '@/rules/input/fields';
import { isBlank } from '@/rules/input/units';
import { weeksDraft, type RowDraft } from '@/rules/plans/planForm';
import { checkRowOnce } from './usePlanDraft';

interface PlanRowCardProps {
  row: RowDraft;
  number: number;
  /** Given to the one row that is marked and scrolled to. */
  focusRef: Ref<View> | undefined;
  warning: string | undefined;
  /** The phases of the attached crops. */
  phaseNames: readonly string[];
  onChange(id: string, patch: Partial<RowDraft>): void;
  onPickProduct(row: RowDraft): void;
  onDuplicate(row: RowDraft): void;
  onRemove(row: RowDraft): void;
}

export const PlanRowCard = memo(function PlanRowCard(props: PlanRowCardProps) {
  const {
    row,
    number,
    focusRef,
    warning,
    phaseNames,
    onChange,
    onPickProduct,
    onDuplicate,
    onRemove,
  } = props;
  const { fields } = checkRowOnce(row, useNotation());
  const { weeks, phaseName } = row;
  const change = (patch: Partial<RowDraft>) => onChange(row.id, patch);
  // The fields are too narrow for a sentence, so their errors stand under the row.
  const errors = {
    'From week': fields.weekFrom.error,
    'To week': fields.weekTo.error,
    Dose: isBlank(row.dose) ? 'Enter how much goes in a litre.' : fields.dosePerL.error,
  };
  const narrow = (caption: keyof typeof errors) => ({
    label: `${caption}, row ${number}`,
    caption,
    isWrong: Boolean(errors[caption]),
    style: layout.fill,
  });

  return (
    <Card
      role="group"
      aria-label={`Row ${number}`}
      ref={focusRef}
      style={focusRef && styles.focused}
    >
      <Row>
        <SelectField
          label="Product"
          caption={null}
          placeholder="Choose a product"
          value={row.product}
          error={fields.product.error}
          onPress={() => onPickProduct(row)}
          style={layout.fill}
        />
        <IconButton
          label={`Duplicate row ${number}`}
          icon="content-copy"
          onPress={() => onDuplicate(row)}
        />
        <IconButton
          label={`Remove row ${number}`}
          icon="trash-can-outline"
          onPress={() => onRemove(row)}
        />
      </Row>
      {phaseName !== null && (
        <>
          <Field
            label={`Phase, row ${number}`}
            caption="Phase"
            placeholder="Flowering"
            value={phaseName}
            onChange={(typed) => change({ phaseName: typed })}
            error={fields.phaseName.error}
          />
          <Wrap>
            {phaseNames
              .filter((name) => !sameName(name, phaseName))
              .map((name) => (
                <Chip key={name} label={name} onPress={() => change({ phaseName: name })} />
              ))}
            <Button
              label={weeks ? 'Any week' : 'Limit weeks'}
              onPress={() => change({ weeks: weeks ? null : weeksDraft(1, 4) })}
            />
          </Wrap>
        </>
      )}
      <Fields style={styles.numbers}>
        {weeks && (
          <>
            <NumberField
              {...narrow('From week')}
              inputMode="numeric"
              value={weeks.from}
              onChange={(from) => change({ weeks: { ...weeks, from } })}
            />
            <NumberField
              {...narrow('To week')}
              inputMode="numeric"
              value={weeks.to}
              onChange={(to) => change({ weeks: { ...weeks, to } })}
            />
          </>
        )}
        <NumberField {...narrow('Dose')} value={row.dose} onChange={(dose) => change({ dose })} />
        <UnitToggle perLitre unit={row.unit} onChange={(unit) => change({ unit })} />
      </Fields>
      {Object.entries(errors).map(([caption, error]) => (
        <ErrorText key={caption}>{error && `${caption}: ${error}`}</ErrorText>
      ))}
      {warning && <Hint text={warning} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  focused: { boxShadow: `0 0 0 2px ${colors.coral}` },
  numbers: { alignItems: 'flex-end' },
});
