import { useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Fill, layout, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { isPng } from '@/db/photoUri';
import { useFormExit } from '@/hooks/useFormExit';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { selectPhotos, selectToday } from '@/redux/selectors/records';
import { deletePhoto } from '@/redux/thunks/photos';
import type { Photo, Plant } from '@/types/records';
import { confirm } from '@/utils/dialog';
import { instantText } from '@/utils/timeText';
import { showDone } from '@/utils/toast';
import { PhotoDateForm } from './PhotoDateForm';
import { PhotoImage } from './PhotoImage';

const DELETE = { title: 'Delete this photo?', message: 'This cannot be undone.' };

export function PhotoViewer({ plant, first }: { plant: Plant; first: Photo }) {
  const dispatch = useAppDispatch();
  const finish = useFormExit(false);
  const today = useSelect(selectToday);
  const photos = useSelect(selectPhotos, plant.id);
  const [chosen, setChosen] = useState(first);
  const [isDating, setIsDating] = useState(false);
  const place = photos.findIndex(({ id }) => id === chosen.id);
  // A deleted photo stays in view while the screen slides away.
  const photo = photos[place] ?? chosen;
  const position = photos.length > 1 && place >= 0 ? ` · ${place + 1} of ${photos.length}` : '';

  async function askToDelete() {
    if (!(await confirm('Delete', DELETE))) return;
    setChosen(photo);
    await finish(() => dispatch(deletePhoto(photo)).then(() => showDone('Photo deleted')));
  }

  const stepTo = (other: Photo | undefined) => ({
    repeats: true,
    disabled: !other,
    onPress: () => setChosen(other!),
    style: layout.grow,
  });

  return (
    <Screen
      title={plant.name}
      context={instantText(photo.takenAt, today) + position}
      actions={
        !isDating && (
          <IconButton
            label="Delete photo"
            icon="trash-can-outline"
            tone="danger"
            onPress={askToDelete}
          />
        )
      }
      footer={
        isDating ? (
          <PhotoDateForm photo={photo} onDone={() => setIsDating(false)} />
        ) : (
          <Row>
            <IconButton label="Previous photo" icon="chevron-left" {...stepTo(photos[place - 1])} />
            <Button
              label="Change date"
              icon="calendar-edit"
              onPress={() => setIsDating(true)}
              style={layout.grow}
            />
            <IconButton label="Next photo" icon="chevron-right" {...stepTo(photos[place + 1])} />
          </Row>
        )
      }
    >
      <Fill style={{ backgroundColor: isPng(photo.uri) ? colors.white : colors.ink }}>
        <PhotoImage key={photo.id} photo={photo} fit="contain" />
      </Fill>
    </Screen>
  );
}
