import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android a selection is a 50 ms buzz, too much for every press.
export const hapticTick = () =>
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.selectionAsync());
export const hapticSaved = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
export const hapticWaterNow = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
