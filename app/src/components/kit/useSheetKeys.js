/** A phone closes a sheet with Back or a swipe, and its screen readers keep to the top layer. */
export function useSheetKeys() {}
