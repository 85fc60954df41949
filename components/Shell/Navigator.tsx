import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';

export function Navigator() {
  usePhotoRecovery();
  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
    </BottomSheetModalProvider>
  );
}
