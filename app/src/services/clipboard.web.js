import copy from 'clipboard-copy';

/** Also works over plain http. So does expo-clipboard, but it reports a refused copy as made. */
export const copyText = (text) =>
  copy(text).then(
    () => true,
    () => false,
  );
