import { useState, type ReactElement } from 'react';
import { OptionList } from '@/components/ui/Picker';
import { searchGuide } from '@/redux/selectors/guide';
import type { GuideSpecies } from '@/types/guide';

export const SEARCH_SPECIES = 'Search species';
export const NO_SPECIES = 'No species matches. Try its other name, or fewer letters.';

interface SpeciesListProps {
  preferred?: readonly (string | null)[];
  header?: ReactElement | null;
  onPick(species: GuideSpecies): void;
}

/** The guide's search, inside a sheet. */
export function SpeciesList({ preferred, header, onPick }: SpeciesListProps) {
  const [query, setQuery] = useState('');
  const options = searchGuide(query, preferred).map((species) => ({
    key: species.key,
    title: species.commonName,
    detail: species.scientificName,
    onPick: () => onPick(species),
  }));
  return (
    <OptionList
      options={options}
      header={header}
      search={{ label: SEARCH_SPECIES, value: query, onChange: setQuery }}
      emptyText={NO_SPECIES}
    />
  );
}
