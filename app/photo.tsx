import { PhotoViewer } from '@/components/Gallery/PhotoViewer';
import { Missing } from '@/components/ui/Missing';
import { useLinkedRecord } from '@/hooks/useLinkedRecord';
import { selectPhotos } from '@/redux/selectors/records';

export default function PhotoRoute() {
  const { plant, record } = useLinkedRecord(selectPhotos);
  return plant && record ? <PhotoViewer plant={plant} first={record} /> : <Missing what="photo" />;
}
