import { FeedingEditor } from '@/components/NutrientLog/FeedingEditor';
import { Missing } from '@/components/ui/Missing';
import { useLinkedRecord } from '@/hooks/useLinkedRecord';
import { selectFeedings } from '@/redux/selectors/records';

export default function FeedingRoute() {
  const { plant, record } = useLinkedRecord(selectFeedings);
  return plant && record ? (
    <FeedingEditor plant={plant} feeding={record} />
  ) : (
    <Missing what="feeding" />
  );
}
