import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { haptics } from './haptics';

const TIME_TO_UNDO_MS = 6000;
const TIME_TO_NOTE_MS = 8000;

function show(type, message, props, visibilityTime) {
  Toast.show({ type, text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showNews = (message, onPress) => show('info', message, { onPress });

/** For something cheap that was done without asking. */
export const showUndo = (message, onUndo) => show('success', message, { onUndo }, TIME_TO_UNDO_MS);

export function showSuccess(message) {
  haptics.success();
  show('success', message);
}

/** @param {import('../redux/api/request').Failure | Error} failure */
export function showFailure(failure) {
  // Whoever asked has left the screen or signed out.
  if (failure.code === 'abandoned') return;
  haptics.failure();
  const footnote = failure.reference;
  show('error', failure.message, { footnote }, footnote && TIME_TO_NOTE_MS);
}

/** Awaits a mutation, tells the user how it went, and gives its data or nothing. */
export async function withToast(mutation, successMessage) {
  const { data, error } = await mutation;
  if (error) showFailure(error);
  else if (successMessage) showSuccess(successMessage);
  return data;
}
