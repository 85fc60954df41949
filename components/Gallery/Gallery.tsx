import { useMemo, useState } from 'react';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { Button } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/layout';
import { Hint, MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { mayUseCamera } from '@/db/photoPicker';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { importPhotos } from '@/redux/photoImport';
import { selectPhotos } from '@/redux/selectors/records';
import { galleryLines } from '@/rules/crops/photos';
import type { PhotoSource } from '@/types/photoFiles';
import { count } from '@/utils/wording';
import { GalleryLine } from './GalleryLine';

const CAMERA_DENIED =
  'The app may not use the camera. Allow it in your phone’s settings, or choose a photo from your library.';

export function Gallery({ plant, crop }: PlantScreenProps) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const photos = useSelect(selectPhotos, plant.id);
  const lines = useMemo(() => galleryLines(photos, crop.startDate), [photos, crop.startDate]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [progress, setProgress] = useState<string>();

  const showProgress = (place: number, total: number) => setProgress(`Adding ${place} of ${total}`);
  const add = (source: PhotoSource) =>
    run(() =>
      dispatch(importPhotos(plant.id, source, showProgress)).finally(() => setProgress(undefined)),
    );

  async function takePhoto() {
    const isAllowed = await mayUseCamera();
    setIsCameraDenied(!isAllowed);
    if (isAllowed) await add('camera');
  }

  return (
    <Screen
      title="Gallery"
      context={`${plant.name} · ${count(photos.length, 'photo')}`}
      footer={
        <>
          {isCameraDenied && <Hint text={CAMERA_DENIED} />}
          {progress && <Hint text={progress} />}
          <Row>
            <Button
              label="Choose from library"
              icon="image-outline"
              disabled={Boolean(progress)}
              onPress={() => add('library')}
              style={layout.grow}
            />
            <Button
              label="Add photo"
              icon="camera"
              tone="primary"
              disabled={Boolean(progress)}
              onPress={takePhoto}
              style={layout.grow}
            />
          </Row>
        </>
      }
    >
      <ListPage
        data={lines}
        keyExtractor={(line) => line.photos[0]!.id}
        rowHeight={125}
        renderItem={({ item }) => <GalleryLine {...item} />}
        ListEmptyComponent={
          <MessageCard
            icon="camera-outline"
            title="No photos yet"
            text="Add one each week to watch this plant grow."
          />
        }
      />
    </Screen>
  );
}
