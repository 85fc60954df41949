import { memo, useState } from 'react';
import { GrowthStartField } from '@/components/shared/feeding/GrowthStartField';
import { PlanChooser } from '@/components/shared/plans/PlanChooser';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { EditDraft } from '@/hooks/useDraft';
import { useSpring } from '@/hooks/useSpring';
import type { CropDraft } from '@/rules/crops/cropForm';
import type { PlanChoice } from '@/rules/plans/planChoice';

interface PlanFieldsProps extends Pick<CropDraft, 'plan' | 'plants' | 'growthStart'> {
  edit: EditDraft<CropDraft>;
  onChoose(choice: PlanChoice): void;
}

export const PlanFields = memo(function PlanFields(props: PlanFieldsProps) {
  const { plan, plants, growthStart, edit, onChoose } = props;
  const spring = useSpring();
  const [lastDay, setLastDay] = useState<string | null>(null);

  function setPerennial(isOn: boolean) {
    setLastDay(growthStart);
    edit({ growthStart: isOn ? (lastDay ?? spring) : null });
  }

  return (
    <Card>
      <Heading>Fertilizer plan (optional)</Heading>
      <PlanChooser choice={plan} plants={plants} onChoose={onChoose} />
      {(plan.planId || plan.standard || growthStart) && (
        <SwitchRow
          label="Perennial: repeat the plan each year"
          isOn={growthStart !== null}
          onChange={setPerennial}
        />
      )}
      {growthStart && (
        <GrowthStartField value={growthStart} onChange={(day) => edit({ growthStart: day })} />
      )}
    </Card>
  );
});
