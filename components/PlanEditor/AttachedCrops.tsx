import { useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/Picker';
import { useSelect } from '@/hooks/useStore';
import { selectActiveCrops, selectPlans } from '@/redux/selectors/records';
import type { Crop } from '@/types/records';

interface AttachedCropsProps {
  planId: string;
  attached: readonly Crop[];
  onChange(cropIds: string[]): void;
}

export function AttachedCrops({ planId, attached, onChange }: AttachedCropsProps) {
  const plans = useSelect(selectPlans);
  const [isPicking, setIsPicking] = useState(false);
  const ids = attached.map((crop) => crop.id);
  const others = useSelect(selectActiveCrops).filter((crop) => !ids.includes(crop.id));

  function toOption(crop: Crop) {
    const present = plans.find(({ id }) => id === crop.planId && id !== planId);
    return {
      key: crop.id,
      title: crop.name,
      detail: present && `Replaces ${present.name}`,
      onPick: () => onChange([...ids, crop.id]),
    };
  }

  return (
    <Card>
      <Heading>Crops on this plan</Heading>
      {attached.length === 0 && <Label kind="small">None yet.</Label>}
      {attached.map((crop) => (
        <Row key={crop.id}>
          <Label style={layout.fill}>{crop.name}</Label>
          <IconButton
            label={`Detach ${crop.name}`}
            icon="link-variant-off"
            onPress={() => onChange(ids.filter((id) => id !== crop.id))}
          />
        </Row>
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
}
