import { useState, type ReactNode } from 'react';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { DryHint } from '@/components/shared/guide/DryHint';
import { SpeciesList } from '@/components/shared/guide/SpeciesList';
import { ThresholdDoubt } from '@/components/shared/watering/ThresholdField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Fields, layout } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { FieldRef } from '@/components/ui/useListFocus';
import { useNotation } from '@/hooks/useNotation';
import { useAppSelector } from '@/hooks/useStore';
import { findSpecies, speciesNamed } from '@/redux/selectors/guide';
import { selectPlant } from '@/redux/selectors/records';
import { selectLogSummary } from '@/redux/selectors/status';
import {
  checkPlant,
  isUnusedRow,
  withName,
  withSpecies,
  type PlantDraft,
} from '@/rules/crops/plantForm';
import { LIMITS } from '@/rules/input/limits';
import type { GuideSpecies } from '@/types/guide';

interface PlantFormProps {
  plant: PlantDraft;
  autoFocus?: boolean;
  besideName?: ReactNode;
  fieldRef?: FieldRef;
  onChange(patch: Partial<PlantDraft>): void;
  /** Given where each line of the name's field is a plant. */
  onNames?(text: string): void;
}

const NAME_LIST = {
  caption: 'Plant name, or several: one to a line',
  multiline: true,
  numberOfLines: 1,
  limit: LIMITS.namesAtOnce * LIMITS.nameLength,
};

/** A plant's name, species and threshold, for its own editor and its crop's. */
export function PlantForm(props: PlantFormProps) {
  const { plant, autoFocus, besideName, fieldRef, onChange, onNames } = props;
  const fields = checkPlant(plant, useNotation());
  const [isPicking, setIsPicking] = useState(false);
  const species = findSpecies(plant.speciesKey);
  const readingG = useAppSelector((state) => {
    const stored = selectPlant(state, plant.id);
    return stored && selectLogSummary(state, stored).weighing?.weightBeforeG;
  });

  function pick(picked?: GuideSpecies) {
    setIsPicking(false);
    onChange(withSpecies(plant, species, picked));
  }

  return (
    <>
      <Fields>
        <Field
          ref={fieldRef?.(plant.id, 'name')}
          label="Plant name"
          autoFocus={autoFocus}
          value={plant.name}
          placeholder={plant.standIn}
          {...(onNames && NAME_LIST)}
          onChange={onNames ?? ((name) => onChange(withName(plant, name, speciesNamed)))}
          blocksSave
          error={isUnusedRow(plant) ? undefined : fields.name.error}
          style={layout.fill}
        />
        {besideName}
      </Fields>
      <Fields>
        <SelectField
          label="Species"
          value={species?.commonName}
          placeholder="Optional"
          onPress={() => setIsPicking(true)}
          style={layout.fill}
        />
        <QuantityField
          ref={fieldRef?.(plant.id, 'dryThresholdG')}
          label="Dry threshold"
          quantity="weight"
          placeholder="Optional"
          value={plant.threshold}
          onChange={(threshold) => onChange({ threshold })}
          error={fields.dryThresholdG.error}
          style={layout.fill}
        />
      </Fields>
      <DryHint speciesKey={plant.speciesKey} />
      <ThresholdDoubt value={plant.threshold} readingG={readingG} />
      {isPicking && (
        <Sheet title="Choose a species" onClose={() => setIsPicking(false)}>
          <SpeciesList
            onPick={pick}
            header={species ? <Button label="No species" onPress={() => pick()} /> : null}
          />
        </Sheet>
      )}
    </>
  );
}
