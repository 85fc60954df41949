import { Label, type LabelProps } from '@/components/ui/Label';
import { findSpecies } from '@/redux/selectors/guide';

/** The guide's line on how dry to let the pot get. */
export function DryHint({ speciesKey, ...label }: LabelProps & { speciesKey?: string | null }) {
  const species = findSpecies(speciesKey);
  return (
    species && (
      <Label kind="small" {...label}>
        {species.dryText}
      </Label>
    )
  );
}
