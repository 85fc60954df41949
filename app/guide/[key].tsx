import { useLocalSearchParams } from 'expo-router';
import { GuideEntry } from '@/components/Guide/GuideEntry';
import { Missing } from '@/components/ui/Missing';
import { findSpecies } from '@/redux/selectors/guide';

export default function GuideEntryRoute() {
  const species = findSpecies(useLocalSearchParams<{ key: string }>().key);
  return species ? <GuideEntry species={species} /> : <Missing what="species" />;
}
