/**
 * The shortcut that a browser's `keydown` means, such as `A`, `3` or `Enter`. A key that is held, or
 * pressed with Ctrl, Cmd or Alt, means none.
 */
export function keyOf({ key = '', code = '', repeat, ctrlKey, metaKey, altKey, isComposing }) {
  if (repeat || ctrlKey || metaKey || altKey || isComposing) return undefined;
  // A keyboard that is set to an Indian script types other letters, so its keys go by their places.
  if (/[^ -~]/.test(key)) return code.replace(/^(Key|Digit)/, '');
  return key.length === 1 ? key.toUpperCase() : key;
}
