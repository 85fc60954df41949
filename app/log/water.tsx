import { useLocalSearchParams } from 'expo-router';
import { Missing } from '@/components/ui/Missing';
import { WateringLog } from '@/components/WateringLog/WateringLog';
import { useLinkedRecord } from '@/hooks/useLinkedRecord';
import { selectWaterings } from '@/redux/selectors/records';

export default function WateringLogRoute() {
  const { plant, record } = useLinkedRecord(selectWaterings);
  const { repotted } = useLocalSearchParams<{ repotted?: string }>();
  if (!plant) return <Missing what="plant" />;
  if (record === undefined) return <Missing what="entry" />;
  return (
    <WateringLog firstPlant={plant} entry={record ?? undefined} isNewPot={Boolean(repotted)} />
  );
}
