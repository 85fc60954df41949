import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorScreen } from '@/components/ErrorScreen/ErrorScreen';
import { SheetHost } from '@/components/ui/SheetHost';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';
import { useReminders } from '@/hooks/useReminders';
import { LeaveGuard } from './LeaveGuard';

const screenOptions = {
  headerShown: false,
  freezeOnBlur: true,
  animation: 'slide_from_right',
  // From iOS 26 a drag anywhere goes back, also one along a chart. This leaves it to the edge.
  fullScreenGestureEnabled: false,
} as const;

const screenLayout = ({ children }: { children: ReactNode }) => <LeaveGuard>{children}</LeaveGuard>;

export function Navigator() {
  usePhotoRecovery();
  useReminders();
  return (
    <SheetHost>
      <Stack
        screenLayout={screenLayout}
        screenOptions={screenOptions}
        unstable_screenErrorBoundary={ErrorScreen}
      />
    </SheetHost>
  );
}
