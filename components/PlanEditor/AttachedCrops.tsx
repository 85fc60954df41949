import { memo, useState } from 'react';
import { OtherSpeciesHint } from '@/components/shared/plans/OtherSpeciesHint';
import { Button, IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/Picker';
import { useSelect } from '@/hooks/useStore';
import { selectActiveCrops, selectPlans, selectPlants } from '@/redux/selectors/records';
import type { Doses, PlanFields } from '@/rules/plans/planDraft';
import type { Crop } from '@/types/records';
import type { ChangeDoses } from './usePlanDraft';

const FEEDS = [
  { label: 'Once a week', value: 'weekly' },
  { label: 'At every watering', value: 'everyWatering' },
] as const;

interface AttachedCropsProps {
  planId: string;
  speciesKey: string | null;
  attached: readonly Crop[];
  feeds: Doses['feeds'];
  onChange: ChangeDoses;
  onEdit(fields: Partial<PlanFields>): void;
}

export const AttachedCrops = memo(function AttachedCrops(props: AttachedCropsProps) {
  const { planId, speciesKey, attached, feeds, onChange, onEdit } = props;
  const plans = useSelect(selectPlans);
  const plants = useSelect(selectPlants).filter(({ archived }) => !archived);
  const [isPicking, setIsPicking] = useState(false);
  const ids = attached.map((crop) => crop.id);
  const others = useSelect(selectActiveCrops).filter((crop) => !ids.includes(crop.id));

  function toOption(crop: Crop) {
    const present = plans.find(({ id }) => id === crop.planId && id !== planId);
    return {
      key: crop.id,
      title: crop.name,
      detail: present && `Replaces ${present.name}`,
      onPick: () => onEdit({ cropIds: [...ids, crop.id] }),
    };
  }

  return (
    <Card>
      <FieldFrame label="Give these doses">
        <Choices
          label="Give these doses"
          options={FEEDS}
          value={feeds}
          onChange={(chosen) => chosen !== feeds && onChange({ feeds: chosen })}
        />
      </FieldFrame>
      <Heading style={layout.divided}>Crops on this plan</Heading>
      {attached.length === 0 && <Label kind="small">None yet.</Label>}
      {attached.map((crop) => (
        <Row key={crop.id}>
          <Label style={layout.fill}>{crop.name}</Label>
          <IconButton
            label={`Detach ${crop.name}`}
            icon="link-variant-off"
            onPress={() => onEdit({ cropIds: ids.filter((id) => id !== crop.id) })}
          />
        </Row>
      ))}
      {speciesKey &&
        attached.map(({ id, name }) => (
          <OtherSpeciesHint
            key={id}
            speciesKey={speciesKey}
            plantKeys={plants
              .filter(({ cropId }) => cropId === id)
              .map((plant) => plant.speciesKey)}
            crop={name}
          />
        ))}
      {others.length > 0 && (
        <Button label="Attach to a crop" icon="link-variant" onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <Picker
          title="Attach to a crop"
          options={others.map(toOption)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
});
