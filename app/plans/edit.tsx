import { useLocalSearchParams } from 'expo-router';
import { PlanEditor } from '@/components/PlanEditor/PlanEditor';
import { Missing } from '@/components/ui/Missing';
import { useOpeningState } from '@/hooks/useStore';
import { selectPlan } from '@/redux/selectors/records';

export default function PlanEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const plan = useOpeningState((state) => selectPlan(state, id));
  return id && !plan ? <Missing what="plan" /> : <PlanEditor plan={plan} />;
}
