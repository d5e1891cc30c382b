import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_VISIBILITY_MS = 4000;
const LONG_VISIBILITY_MS = 7000;
/** A message of more characters gets the long visibility time. */
const SHORT_MESSAGE_LENGTH = 40;

export interface ToastOptions {
  onUndo?(): void;
  isError?: boolean;
}

/** Shows and announces `message`, replacing the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const isLong = options.onUndo !== undefined || message.length > SHORT_MESSAGE_LENGTH;
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: isLong ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast(message, { isError: true });
}

export function hideToast(): void {
  Toast.hide();
}
