import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { layout } from './layout';
import { useRowPlace } from './useRowPlace';

/** A list whose window ends between two rows draws every row after it, so a row counts its gap. */
export function ListCell<Item>({
  children,
  style,
  onFocusCapture,
  onLayout,
}: CellRendererProps<Item>) {
  const placed = useRowPlace((place: LayoutRectangle) => {
    const withGap = { ...place, height: place.height + layout.page.gap };
    onLayout?.({ nativeEvent: { layout: withGap } } as LayoutChangeEvent);
  });
  return (
    <View {...{ style, onFocusCapture }} {...placed}>
      {children}
    </View>
  );
}
