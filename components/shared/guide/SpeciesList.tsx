import type { ReactElement } from 'react';
import { OptionList } from '@/components/ui/Picker';
import type { GuideSpecies, SpeciesMatch } from '@/types/guide';
import { dotted } from '@/utils/wording';
import { NoExactMatch } from './NoExactMatch';
import { useSpeciesSearch } from './useSpeciesSearch';

export const NO_SPECIES = 'No species matches. Try its Latin name, or a group such as “cactus”.';

export const detailOf = ({ species, matchedName, isOther }: SpeciesMatch) =>
  dotted(isOther && 'Another plant', matchedName, species.scientificName);

interface SpeciesListProps {
  preferred?: readonly (string | null)[];
  header?: ReactElement | null;
  onPick(species: GuideSpecies): void;
}

/** The guide's search, inside a sheet. */
export function SpeciesList({ preferred, header, onPick }: SpeciesListProps) {
  const { found, isGuess, field } = useSpeciesSearch(preferred);
  const options = found.map((match) => ({
    key: match.species.key,
    title: match.species.commonName,
    detail: detailOf(match),
    onPick: () => onPick(match.species),
  }));
  return (
    <OptionList
      options={options}
      header={isGuess ? <NoExactMatch /> : header}
      search={field}
      emptyText={NO_SPECIES}
    />
  );
}
