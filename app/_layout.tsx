import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from '@/components/ErrorScreen/ErrorBoundary';
import { DialogHost } from '@/components/Shell/DialogHost';
import { Navigator } from '@/components/Shell/Navigator';
import { Startup } from '@/components/Shell/Startup';
import { ToastHost } from '@/components/Shell/ToastHost';
import { secondTouchShield } from '@/components/ui/doubleTap';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { size } from '@/components/ui/theme';
import { createDeviceStore } from '@/redux/deviceStore';

// The overview lies under every screen, so Back has somewhere to go after a link or a reload.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  const [store] = useState(createDeviceStore);
  return (
    <Provider store={store}>
      <GestureHandlerRootView {...secondTouchShield} style={styles.phoneWidth}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <KeyboardProvider>
            <Startup>
              {/* Sheets are drawn outside the screens, which each have a boundary of their own. */}
              <ErrorBoundary>
                <Navigator />
              </ErrorBoundary>
            </Startup>
          </KeyboardProvider>
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({
  phoneWidth: {
    flex: 1,
    width: '100%',
    maxWidth: size.appWidth,
    marginHorizontal: 'auto',
    overflow: 'hidden',
  },
});
