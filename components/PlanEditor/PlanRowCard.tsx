import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MeasureToggle } from '@/components/shared/products/MeasureToggle';
import { SpoonFractions } from '@/components/shared/products/SpoonFractions';
import { IconButton } from '@/components/ui/Button';
import { Chip, Choices } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Card, Fields, layout, Row, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { sameName } from '@/rules/input/fields';
import type { DoseNotation } from '@/rules/plans/doseField';
import { isPhaseRow } from '@/rules/plans/dosing';
import { rowFieldText, type NumberKey, type RowDraft } from '@/rules/plans/planForm';

const CAPTIONS = { weekFrom: 'From week', weekTo: 'To week', dosePerL: 'Dose' };

const PERIODS = [
  { label: 'Phase weeks', value: 'phaseWeeks' },
  { label: 'Crop weeks', value: 'cropWeeks' },
] as const;

interface PlanRowCardProps {
  row: RowDraft;
  number: number;
  notation: DoseNotation;
  warning: string | undefined;
  /** The phases of the attached crops. */
  phaseNames: readonly string[];
  onChange(id: string, patch: Partial<RowDraft>): void;
  onPickProduct(id: string): void;
  onAskUnit(id: string): void;
  onDuplicate(id: string): void;
  onRemove(id: string): void;
}

export const PlanRowCard = memo(function PlanRowCard(props: PlanRowCardProps) {
  const { row, number, notation, warning, phaseNames } = props;
  const { id, phaseName, errors = {} } = row;
  const change = (patch: Partial<RowDraft>) => props.onChange(id, patch);
  // The fields are too narrow for a sentence, so their errors stand under the row.
  const numberField = (key: NumberKey, placeholder?: string) => (
    <Field
      label={`${CAPTIONS[key]}, row ${number}`}
      caption={CAPTIONS[key]}
      look="compact"
      inputMode={key === 'dosePerL' ? 'decimal' : 'numeric'}
      placeholder={placeholder}
      value={rowFieldText(row, key, notation)}
      onChange={(text) => change({ typed: { [key]: text } })}
      isWrong={Boolean(errors[key])}
      style={layout.fill}
    />
  );
  const offered = phaseNames.filter((name) => phaseName !== null && !sameName(name, phaseName));

  return (
    <Card role="group" aria-label={`Row ${number}`}>
      <Row>
        <SelectField
          label="Product"
          caption={null}
          placeholder="Choose a product"
          value={row.product}
          error={errors.product}
          onPress={() => props.onPickProduct(id)}
          style={layout.fill}
        />
        <IconButton
          label={`Duplicate row ${number}`}
          icon="content-copy"
          onPress={() => props.onDuplicate(id)}
        />
        <IconButton
          label={`Remove row ${number}`}
          icon="trash-can-outline"
          onPress={() => props.onRemove(id)}
        />
      </Row>
      {phaseName !== null && (
        <>
          <Field
            label={`Phase, row ${number}`}
            caption="Phase"
            value={phaseName}
            onChange={(typed) => change({ phaseName: typed })}
            error={errors.phaseName}
            blocksSave
          />
          {offered.length > 0 && (
            <Wrap>
              {offered.map((name) => (
                <Chip key={name} label={name} onPress={() => change({ phaseName: name })} />
              ))}
            </Wrap>
          )}
          <Choices
            label={`Weeks counted, row ${number}`}
            options={PERIODS}
            value={row.period}
            onChange={(period) => change({ period })}
          />
        </>
      )}
      <Fields style={styles.numbers}>
        {numberField('weekFrom')}
        {numberField('weekTo', isPhaseRow(row) ? 'End' : undefined)}
        {numberField('dosePerL')}
        <MeasureToggle
          measure={row}
          per={notation.per}
          onChange={change}
          onAsk={errors.dosePerL ? undefined : () => props.onAskUnit(id)}
        />
      </Fields>
      <SpoonFractions
        measure={row}
        text={rowFieldText(row, 'dosePerL', notation)}
        onChange={(dosePerL) => change({ typed: { dosePerL } })}
      />
      {(Object.keys(CAPTIONS) as NumberKey[]).map((key) => (
        <ErrorText key={key}>{errors[key] && `${CAPTIONS[key]}: ${errors[key]}`}</ErrorText>
      ))}
      {warning && <Hint text={warning} />}
    </Card>
  );
});

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-end' } });
