import { Stack } from 'expo-router';
import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';
import { SheetHost } from '@/components/ui/SheetHost';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';

const screenOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 a drag anywhere goes back, also one along a chart. This leaves it to the edge.
  fullScreenGestureEnabled: false,
} as const;

export function Navigator() {
  usePhotoRecovery();
  return (
    <SheetHost>
      <Stack screenOptions={screenOptions} unstable_screenErrorBoundary={ErrorScreen} />
    </SheetHost>
  );
}
