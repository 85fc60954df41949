import { useLocalSearchParams } from 'expo-router';
import { Round } from '@/components/Round/Round';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectRound } from '@/redux/selectors/round';
import type { RoundScope } from '@/utils/routes';

export default function RoundRoute() {
  const scope = useLocalSearchParams<RoundScope>();
  const { name, plants } = useOpeningState((state) => selectRound(state, scope));
  return name && plants.length > 0 ? (
    <Round name={name} plants={plants} showsCrops={!scope.crop} />
  ) : (
    <Missing what="round" />
  );
}
