import { Label } from '@/components/ui/Label';
import { findSpecies } from '@/redux/selectors/guide';

/** The guide's line on how dry to let the pot get, for where a dry threshold is set. */
export function DryHint({ speciesKey }: { speciesKey: string | null }) {
  const species = findSpecies(speciesKey);
  return species && <Label kind="small">{species.dryText}</Label>;
}
