import type { GuideSpecies } from '@/types/guide';
import { editCopyOf } from './chosenStandard';
import { StandardPreview } from './StandardPreview';

/** A species' standard plan, with the button that opens the grower's own copy. */
export const StandardPlanOffer = ({ species }: { species: GuideSpecies }) => (
  <StandardPreview species={species} buttonLabel="Use standard plan" onUse={editCopyOf} />
);
