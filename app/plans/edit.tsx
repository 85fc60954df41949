import { useLocalSearchParams } from 'expo-router';
import { openingPlan, type PlanLink } from '@/components/PlanEditor/openingPlan';
import { PlanEditor } from '@/components/PlanEditor/PlanEditor';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';

export default function PlanEditorRoute() {
  const link = useLocalSearchParams<PlanLink>();
  const opening = useOpeningState((state) => openingPlan(state, link));
  return opening ? <PlanEditor opening={opening} cropId={link.crop} /> : <Missing what="plan" />;
}
