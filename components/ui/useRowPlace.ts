import type { LayoutRectangle, ViewProps } from 'react-native';

/** The props of a view that reports where it lies. */
export const useRowPlace = (report: (place: LayoutRectangle) => void): ViewProps => ({
  onLayout: ({ nativeEvent }) => report(nativeEvent.layout),
});
