import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Card, Wrap } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import type { DosesPer } from '@/rules/plans/doseUnits';

const OTHER_VIEW = {
  chart: { view: 'rows', label: 'Rows', icon: 'format-list-bulleted' },
  rows: { view: 'chart', label: 'Chart', icon: 'table' },
} as const;

const VOLUMES = [
  { label: 'Per litre', value: 'litre' },
  { label: 'Per gallon', value: 'gallon' },
] as const;

export type PlanView = keyof typeof OTHER_VIEW;

interface PlanHeadingProps {
  name: string;
  nameError: string | undefined;
  /** There are doses, so that only the name can be missing. */
  hasDoses: boolean;
  autoFocus: boolean;
  view: PlanView;
  per: DosesPer;
  onEdit(fields: { name: string }): void;
  onFocus(): void;
  onView(view: PlanView): void;
  onPer(per: DosesPer): void;
}

export const PlanHeading = memo(function PlanHeading(props: PlanHeadingProps) {
  const { view, ...other } = OTHER_VIEW[props.view];
  return (
    <Card>
      <Field
        label="Plan name"
        autoFocus={props.autoFocus}
        value={props.name}
        onChange={(name) => props.onEdit({ name })}
        onFocus={props.onFocus}
        error={props.nameError}
        blocksSave={props.hasDoses}
      />
      <Wrap style={styles.apart}>
        <Choices label="Doses" options={VOLUMES} value={props.per} onChange={props.onPer} />
        <Button {...other} onPress={() => props.onView(view)} style={styles.narrow} />
      </Wrap>
    </Card>
  );
});

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  narrow: { paddingHorizontal: space.s },
});
