import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

const CountSheets = createContext<(change: number) => void>(() => {});

/** Sheets open over its children, which a phone's screen reader then skips. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [open, count] = useReducer((sheets: number, change: number) => sheets + change, 0);
  return (
    <CountSheets value={count}>
      <BottomSheetModalProvider>
        <View
          // Hiding a view that was flattened away would move all screens to a new parent.
          collapsable={false}
          accessibilityElementsHidden={open > 0}
          importantForAccessibility={open > 0 ? 'no-hide-descendants' : 'auto'}
          style={layout.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheets>
  );
}

/** Does for a phone what `aria-modal` does in a browser. */
export function useCoverScreens() {
  const count = use(CountSheets);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
}
