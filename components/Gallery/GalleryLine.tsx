import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '@/components/ui/Label';
import { Fill, Row, Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, radius } from '@/components/ui/theme';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { PHOTOS_PER_LINE } from '@/rules/crops/photos';
import type { Photo } from '@/types/records';
import { openPhoto } from '@/utils/routes';
import { instantText } from '@/utils/timeText';
import { PhotoImage } from './PhotoImage';

interface GalleryLineProps {
  title: string | null;
  photos: readonly Photo[];
}

export const GalleryLine = memo(function GalleryLine({ title, photos }: GalleryLineProps) {
  const today = useSelect(selectToday);
  return (
    <Stack>
      {title && <Heading>{title}</Heading>}
      <Row>
        {Array.from({ length: PHOTOS_PER_LINE }, (_, place) => {
          const photo = photos[place];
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
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
});
