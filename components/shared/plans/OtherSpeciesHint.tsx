import { Hint } from '@/components/ui/Notice';
import { findSpecies } from '@/redux/selectors/guide';
import { textList } from '@/utils/wording';

interface OtherSpeciesHintProps {
  /** The species whose standard plan it is, and that of each plant that gets it. */
  speciesKey: string;
  plantKeys: readonly (string | null)[];
  crop?: string;
}

export function OtherSpeciesHint({
  speciesKey,
  plantKeys,
  crop = 'this crop',
}: OtherSpeciesHintProps) {
  const others = [...new Set(plantKeys)].flatMap((key) =>
    key === speciesKey ? [] : (findSpecies(key)?.commonName ?? []),
  );
  if (others.length === 0) return null;
  const all =
    plantKeys.length > 1 ? `All ${plantKeys.length} plants of ${crop} get this plan. ` : '';
  const have =
    others.length > 1 ? 'have standard plans of their own' : 'has a standard plan of its own';
  const advice = all && ' A plant can have another plan only in another crop.';
  return <Hint text={`${all}${textList(others)} ${have}.${advice}`} />;
}
