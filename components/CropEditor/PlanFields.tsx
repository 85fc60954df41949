import { memo, useState } from 'react';
import { GrowthStartField } from '@/components/shared/feeding/GrowthStartField';
import { PlanChooser } from '@/components/shared/plans/PlanChooser';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { EditDraft } from '@/hooks/useDraft';
import { useSpring } from '@/hooks/useSpring';
import type { CropDraft, SettledCrop } from '@/rules/crops/cropForm';
import type { PlanChoice } from '@/rules/plans/planChoice';

interface PlanFieldsProps extends Pick<SettledCrop, 'plan' | 'plants' | 'growthStart'> {
  edit: EditDraft<CropDraft>;
  onChoose(choice: PlanChoice): void;
}

export const PlanFields = memo(function PlanFields(props: PlanFieldsProps) {
  const { plan, plants, growthStart, edit, onChoose } = props;
  const spring = useSpring();
  const [lastDay, setLastDay] = useState<string | null>(null);
  const hasPlan = Boolean(plan.planId || plan.standard);

  function setPerennial(isOn: boolean) {
    if (!isOn) setLastDay(growthStart);
    edit({ growthStart: isOn ? (lastDay ?? spring) : null });
  }

  return (
    <Card>
      <Heading>Fertilizer plan (optional)</Heading>
      <PlanChooser choice={plan} plants={plants} onChoose={onChoose} />
      {(hasPlan || growthStart || lastDay) && (
        <SwitchRow
          label={`Perennial: ${hasPlan ? 'repeat the plan each year' : 'it grows all year'}`}
          isOn={growthStart !== null}
          onChange={setPerennial}
        />
      )}
      {hasPlan && growthStart && (
        <GrowthStartField value={growthStart} onChange={(day) => edit({ growthStart: day })} />
      )}
    </Card>
  );
});
