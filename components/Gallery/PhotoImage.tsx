import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { colors } from '@/components/ui/theme';
import { usePhotoAddress } from '@/hooks/usePhotoAddress';
import type { Photo } from '@/types/records';

export function PhotoImage({ photo, fit }: { photo: Photo; fit: 'cover' | 'contain' }) {
  const { address, markMissing } = usePhotoAddress(photo);
  if (address === undefined) return null;
  if (address === null) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.missing]}>
        <Icon name="image-broken-variant" size={32} />
        <Label kind="caption">File missing</Label>
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel="Plant photo"
      source={{ uri: address }}
      resizeMode={fit}
      // Android otherwise decodes every thumbnail at full size.
      resizeMethod="resize"
      onError={markMissing}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.field },
});
