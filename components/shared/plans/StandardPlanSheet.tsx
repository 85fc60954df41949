import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SpeciesList } from '@/components/shared/guide/SpeciesList';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import type { GuideSpecies } from '@/types/guide';
import { StandardPlan } from './StandardPlan';

interface StandardPlanSheetProps {
  preferred: readonly (string | null)[];
  onUse(species: GuideSpecies): void;
  onClose(): void;
}

/** Finds a species and shows its plan before it is used. The screen below keeps its input. */
export function StandardPlanSheet({ preferred, onUse, onClose }: StandardPlanSheetProps) {
  const [species, setSpecies] = useState<GuideSpecies>();

  function preview(picked: GuideSpecies) {
    Keyboard.dismiss();
    setSpecies(picked);
  }

  function choose(chosen: GuideSpecies) {
    onClose();
    onUse(chosen);
  }

  return (
    <Sheet title="Standard plans" onClose={onClose}>
      {species ? (
        <SheetPage>
          <Heading>{species.commonName}</Heading>
          <StandardPlan species={species} />
          <Label kind="small">You get your own copy to change. The guide stays as it is.</Label>
          <Button label="Use this plan" tone="primary" onPress={() => choose(species)} />
          <Button label="Choose another" onPress={() => setSpecies(undefined)} />
        </SheetPage>
      ) : (
        <SpeciesList preferred={preferred} onPick={preview} />
      )}
    </Sheet>
  );
}
