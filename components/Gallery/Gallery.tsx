import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PlantScreenProps } from '@/components/shared/plants/plantRoute';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Label';
import { Fill, layout, Row, Stack, Wrap } from '@/components/ui/layout';
import { Hint, MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { colors, radius } from '@/components/ui/theme';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { importPhoto, mayUseCamera } from '@/redux/photoImport';
import { selectPhotos, selectToday } from '@/redux/selectors/records';
import { galleryLines, PHOTOS_PER_LINE } from '@/rules/crops/photos';
import { openPhoto } from '@/utils/routes';
import { instantText } from '@/utils/timeText';
import { count } from '@/utils/wording';
import { PhotoImage } from './PhotoImage';

const CAMERA_DENIED =
  'The app may not use the camera. Allow it in your phone’s settings, or choose a photo from your library.';

export function Gallery({ plant, crop }: PlantScreenProps) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const today = useSelect(selectToday);
  const photos = useSelect(selectPhotos, plant.id);
  const lines = useMemo(() => galleryLines(photos, crop.startDate), [photos, crop.startDate]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhoto() {
    const isAllowed = await mayUseCamera();
    setIsCameraDenied(!isAllowed);
    if (isAllowed) await run(() => dispatch(importPhoto(plant.id, 'camera')));
  }

  return (
    <Screen
      title="Gallery"
      context={`${plant.name} · ${count(photos.length, 'photo')}`}
      footer={
        <>
          {isCameraDenied && <Hint text={CAMERA_DENIED} />}
          <Wrap>
            <Button
              label="Choose from library"
              icon="image-outline"
              onPress={() => run(() => dispatch(importPhoto(plant.id, 'library')))}
              style={layout.grow}
            />
            <Button
              label="Add photo"
              icon="camera"
              tone="primary"
              onPress={takePhoto}
              style={layout.grow}
            />
          </Wrap>
        </>
      }
    >
      <ListPage
        data={lines}
        initialNumToRender={4}
        keyExtractor={(line) => line.photos[0]!.id}
        renderItem={({ item: line }) => (
          <Stack>
            {line.title && <Heading>{line.title}</Heading>}
            <Row>
              {Array.from({ length: PHOTOS_PER_LINE }, (_, place) => {
                const photo = line.photos[place];
                if (!photo) return <Fill key={place} />;
                return (
                  <Tap
                    key={photo.id}
                    aria-label={`Photo of ${instantText(photo.takenAt, today)}`}
                    onPress={() => openPhoto(photo)}
                    style={styles.thumbnail}
                  >
                    <PhotoImage photo={photo} fit="cover" />
                  </Tap>
                );
              })}
            </Row>
          </Stack>
        )}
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

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
});
