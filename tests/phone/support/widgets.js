// Stand-ins for the views that are drawn or animated natively.
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { FlatList, TextInput, View } from 'react-native';
import { device } from './device';

function BottomSheetModal({ ref, onDismiss, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      onDismiss();
    },
  }));
  return isOpen ? <Portal>{children}</Portal> : null;
}

export const bottomSheet = {
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetBackdrop: View,
  BottomSheetFlatList: FlatList,
  SCROLLABLE_TYPE: {},
  createBottomSheetScrollableComponent: (_, Scrollable) => Scrollable,
  BottomSheetTextInput: (props) => <TextInput {...props} testID="sheet input" />,
};

export const datePicker = {
  __esModule: true,
  default: View,
  DateTimePickerAndroid: { open: (props) => void (device.androidDatePicker = props) },
};
