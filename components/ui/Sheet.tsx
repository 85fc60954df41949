import {
  BottomSheetBackdrop,
  BottomSheetModal,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast } from '@/utils/toast';
import { IconButton } from './Button';
import { IsInSheet } from './Field';
import { SheetScrollView } from './keyboard';
import { Heading } from './Label';
import { layout, Row } from './layout';
import { useCoverScreens } from './SheetHost';
import { Tap } from './Tap';
import { colors, radius, space } from './theme';

const SNAP_POINTS = ['92%'];

// The library's defaults would make iOS read a whole sheet as one control.
const unspoken = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
} as const;

export interface SheetProps {
  title: string;
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
      // Its own press would close the sheet on the second touch of the tap that opened it.
      pressBehavior="none"
      {...unspoken}
    >
      <Tap aria-label="Dismiss" onPress={close} style={layout.fill} />
    </BottomSheetBackdrop>
  );
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

/** Open for as long as it is rendered. Its children keep their own state, as they are in a portal. */
export function Sheet({ title, onClose, children }: SheetProps & { children: ReactNode }) {
  const modal = useRef<BottomSheetModal>(null);
  // The library reports a dismissal after unmounting too, which would close the next sheet.
  const isShown = useRef(false);
  const { top, bottom } = useSafeAreaInsets();
  useCoverScreens();

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    modal.current?.present();
    isShown.current = true;
    return () => {
      isShown.current = false;
      Keyboard.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={SNAP_POINTS}
      topInset={top}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      {...unspoken}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onDismiss={() => isShown.current && onClose()}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[layout.fill, { paddingBottom: bottom }]}
      >
        <Row style={styles.top}>
          <Heading kind="title" style={layout.fill}>
            {title}
          </Heading>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </Row>
        <IsInSheet value>{children}</IsInSheet>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.white, borderRadius: radius.floating },
  top: { padding: space.m, paddingBottom: 0 },
});

export const sheetScrolling = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: layout.page,
} as const;

export const SheetPage = ({ children }: { children: ReactNode }) => (
  <SheetScrollView {...sheetScrolling}>{children}</SheetScrollView>
);
