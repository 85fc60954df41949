import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { Refusal } from './refusal';

export interface ToastExtras {
  onUndo?: () => void;
  /** What to do about a failure. */
  advice?: string;
}

function show(type: 'success' | 'error', text1: string, props: ToastExtras = {}) {
  Toast.show({
    type,
    text1,
    props,
    visibilityTime: props.onUndo || type === 'error' ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(props.advice ? `${text1}. ${props.advice}` : text1);
}

export const showDone = (message: string, onUndo?: () => void) =>
  show('success', message, { onUndo });

/** Once the next job begins, an old Undo is only in the way, and would be taken for its own. */
export const hideToast = () => Toast.hide();

export function showFailure(error: unknown) {
  // On Android the toast would stay behind the keyboard.
  Keyboard.dismiss();
  if (error instanceof Refusal) return show('error', error.message, { advice: error.advice });
  console.error(error);
  show('error', 'That did not work. Try again.');
}
