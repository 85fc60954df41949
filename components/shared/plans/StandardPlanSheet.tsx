import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SpeciesList } from '@/components/shared/guide/SpeciesList';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Hint } from '@/components/ui/Notice';
import { Sheet, SheetPage } from '@/components/ui/Sheet';
import type { StandardChoice } from '@/rules/plans/planChoice';
import type { GuideSpecies } from '@/types/guide';
import { OtherSpeciesHint } from './OtherSpeciesHint';
import { StandardPreview } from './StandardPreview';

interface StandardPlanSheetProps {
  /** The species of each of the crop's plants. */
  preferred: readonly (string | null)[];
  /** The name of the plan that the crop has now. */
  replaces?: string;
  onUse(choice: StandardChoice): void;
  onClose(): void;
}

/** Finds a species and shows its plan before it is used. The screen below keeps its input. */
export function StandardPlanSheet({ preferred, replaces, onUse, onClose }: StandardPlanSheetProps) {
  const [species, setSpecies] = useState<GuideSpecies>();

  function preview(picked: GuideSpecies) {
    Keyboard.dismiss();
    setSpecies(picked);
  }

  function choose(choice: StandardChoice) {
    onClose();
    onUse(choice);
  }

  return (
    <Sheet title="Standard plans" onClose={onClose}>
      {species ? (
        <SheetPage>
          <Heading>{species.commonName}</Heading>
          <OtherSpeciesHint speciesKey={species.key} plantKeys={preferred} />
          <StandardPreview species={species} buttonLabel="Use this plan" onUse={choose}>
            {replaces ? (
              <Hint
                text={`This replaces ${replaces} on this crop. That one stays in your plans.`}
              />
            ) : (
              <Label kind="small">You get your own copy to change. The guide stays as it is.</Label>
            )}
          </StandardPreview>
          <Button label="Choose another" onPress={() => setSpecies(undefined)} />
        </SheetPage>
      ) : (
        <SpeciesList preferred={preferred} onPick={preview} />
      )}
    </Sheet>
  );
}
