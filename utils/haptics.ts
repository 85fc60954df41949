import * as Haptics from 'expo-haptics';

export const hapticTick = () => void Haptics.selectionAsync();
export const hapticSaved = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
export const hapticWaterNow = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
