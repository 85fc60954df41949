import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SpoonFractions } from '@/components/shared/products/SpoonFractions';
import { Button } from '@/components/ui/Button';
import { Chip, Choices } from '@/components/ui/Chip';
import { Field, type Focusable } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Label } from '@/components/ui/Label';
import { Fields, layout, Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectProducts } from '@/redux/selectors/records';
import { sameName } from '@/rules/input/fields';
import {
  bottleDraft,
  checkBottle,
  LABEL_UNITS,
  labelUnitOf,
  type BottleDraft,
} from '@/rules/plans/bottleForm';
import { doseLabel } from '@/rules/plans/doseUnits';
import { bottleOf } from '@/rules/plans/ownFeed';

const FORMS = [
  { label: 'Liquid', value: 'ml' },
  { label: 'Powder', value: 'g' },
] as const;

const SHARES = [
  { key: 'n', label: 'Nitrogen (N)', next: 'p' },
  { key: 'p', label: 'Phosphorus (P)', next: 'k' },
  { key: 'k', label: 'Potassium (K)', next: 'dose' },
] as const;

const NUMBER = { inputMode: 'decimal', look: 'compact', style: layout.fill } as const;

interface BottleFieldsProps {
  draft: BottleDraft;
  onChange(draft: BottleDraft): void;
}

export function BottleFields({ draft, onChange }: BottleFieldsProps) {
  const notation = useNotation();
  const inputs = useRef<Partial<Record<keyof BottleDraft, Focusable | null>>>({});
  const { fields } = checkBottle(draft, notation);
  const { measure, per } = labelUnitOf(draft);
  const { unit } = measure;
  const units = LABEL_UNITS.filter((each) => each.measure.unit === unit).map(({ label }) => label);
  const nextUnit = units[units.indexOf(draft.doseUnit) + 1] ?? units[0]!;
  const otherBottles = useSelect(selectProducts)
    .flatMap((product) => bottleOf(product) ?? [])
    .filter(({ name }) => !sameName(name, draft.name));
  const change = (key: keyof BottleDraft) => (text: string) => onChange({ ...draft, [key]: text });
  const mistyped = SHARES.filter(({ key }) => draft[key] && fields[key].error);

  return (
    <>
      <Field
        label="Name of your feed"
        value={draft.name}
        onChange={change('name')}
        onNext={() => inputs.current.n?.focus()}
        error={fields.name.error}
        blocksSave={Boolean(fields.npk?.value)}
      />
      {otherBottles.length > 0 && (
        <Wrap>
          {otherBottles.map((bottle) => (
            <Chip
              key={bottle.name}
              label={bottle.name}
              onPress={() => onChange(bottleDraft(bottle, notation))}
            />
          ))}
        </Wrap>
      )}
      <Label kind="small">The three numbers on its label, such as 4-3-8:</Label>
      <Fields>
        {SHARES.map((share) => (
          <Field
            {...NUMBER}
            key={share.key}
            ref={(input) => void (inputs.current[share.key] = input)}
            label={share.label}
            caption={share.key.toUpperCase()}
            unit="%"
            value={draft[share.key]}
            onChange={change(share.key)}
            onNext={() => inputs.current[share.next]?.focus()}
            isWrong={mistyped.includes(share) || Boolean(fields.npk?.error)}
          />
        ))}
      </Fields>
      {mistyped.map(({ key, label }) => (
        <ErrorText key={key}>{`${label}: ${fields[key].error}`}</ErrorText>
      ))}
      <ErrorText>{fields.npk?.error}</ErrorText>
      <Choices
        label="Liquid or powder"
        options={FORMS}
        value={unit}
        onChange={(other) => other !== unit && change('doseUnit')(doseLabel({ unit: other }, per))}
      />
      <Fields style={styles.level}>
        <Field
          {...NUMBER}
          ref={(input) => void (inputs.current.dose = input)}
          label="Dose on the label"
          caption="Dose on the label (optional)"
          value={draft.dose}
          onChange={change('dose')}
          isWrong={Boolean(fields.labelDosePerL.error)}
        />
        <Button
          label={draft.doseUnit}
          aria-label={`Unit: ${draft.doseUnit}. Change to ${nextUnit}`}
          repeats
          onPress={() => change('doseUnit')(nextUnit)}
        />
      </Fields>
      <SpoonFractions measure={measure} text={draft.dose} onChange={change('dose')} />
      <ErrorText>{fields.labelDosePerL.error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({ level: { alignItems: 'flex-end' } });
