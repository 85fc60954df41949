import { useStandardCopy } from '@/hooks/useStandardCopy';
import type { GuideSpecies } from '@/types/guide';
import { StandardPreview } from './StandardPreview';

/** A species' standard plan, with the button that opens the grower's own copy. */
export function StandardPlanOffer({ species }: { species: GuideSpecies }) {
  const openCopy = useStandardCopy();
  return <StandardPreview species={species} buttonLabel="Use standard plan" onUse={openCopy} />;
}
