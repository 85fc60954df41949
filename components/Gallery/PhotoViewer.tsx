import { IconButton } from '@/components/ui/Button';
import { Fill } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useFormExit } from '@/hooks/useFormExit';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { deletePhoto } from '@/redux/thunks/photos';
import type { Photo, Plant } from '@/types/records';
import { confirm } from '@/utils/dialog';
import { instantText } from '@/utils/timeText';
import { showDone } from '@/utils/toast';
import { PhotoImage } from './PhotoImage';

export function PhotoViewer({ plant, photo }: { plant: Plant; photo: Photo }) {
  const dispatch = useAppDispatch();
  const today = useSelect(selectToday);
  const finish = useFormExit(false);

  async function askToDelete() {
    if (
      !(await confirm('Delete', { title: 'Delete this photo?', message: 'This cannot be undone.' }))
    )
      return;
    await finish(() => dispatch(deletePhoto(photo)).then(() => showDone('Photo deleted')));
  }

  return (
    <Screen
      title={plant.name}
      context={instantText(photo.takenAt, today)}
      actions={
        <IconButton
          label="Delete photo"
          icon="trash-can-outline"
          tone="danger"
          onPress={askToDelete}
        />
      }
    >
      <Fill style={{ backgroundColor: colors.ink }}>
        <PhotoImage photo={photo} fit="contain" />
      </Fill>
    </Screen>
  );
}
