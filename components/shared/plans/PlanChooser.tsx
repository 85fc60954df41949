import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Picker } from '@/components/ui/Picker';
import { SelectField } from '@/components/ui/SelectField';
import { useSelect } from '@/hooks/useStore';
import { selectPlans } from '@/redux/selectors/records';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { copyName } from '@/rules/plans/planForm';
import { StandardPlanSheet } from './StandardPlanSheet';

interface PlanChooserProps {
  choice: PlanChoice;
  /** Their species are offered first. */
  plants: readonly { speciesKey: string | null; archived?: boolean }[];
  onChoose(choice: PlanChoice): void;
}

export function PlanChooser({ choice: { planId, standard }, plants, onChoose }: PlanChooserProps) {
  const plans = useSelect(selectPlans);
  const [sheet, setSheet] = useState<'own' | 'standard'>();
  const close = () => setSheet(undefined);
  const present = plans.find(({ id }) => id === planId);
  const name = standard ? copyName(standard.commonName, plans) : present?.name;

  const options = [{ id: null, name: 'No plan' }, ...plans].map(({ id, name: title }) => ({
    key: id ?? 'none',
    title,
    isSelected: !standard && id === planId,
    onPick: () => onChoose({ planId: id }),
  }));

  return (
    <>
      <SelectField
        label="Plan"
        caption={null}
        value={name}
        placeholder="No plan"
        onPress={() => setSheet('own')}
      />
      <Button
        label="Use standard plan"
        icon="book-open-variant"
        onPress={() => setSheet('standard')}
      />
      {sheet === 'own' && <Picker title="Your plans" options={options} onClose={close} />}
      {sheet === 'standard' && (
        <StandardPlanSheet
          preferred={plants.filter(({ archived }) => !archived).map((plant) => plant.speciesKey)}
          replaces={present?.name}
          onUse={(chosen) => onChoose({ planId: null, standard: chosen })}
          onClose={close}
        />
      )}
    </>
  );
}
