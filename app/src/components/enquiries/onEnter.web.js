/**
 * A text box's `onKeyPress`, by which Enter does `act` and Shift+Enter starts a new line. An on-screen
 * keyboard has no Shift+Enter, and a transliterating one uses Enter to choose a word.
 */
export const onEnter = (act) => (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  if (matchMedia('(pointer: coarse)').matches) return;
  event.preventDefault();
  act();
};
