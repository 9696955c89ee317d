/** A phone has no keys. */
export function useArrowKeys() {}
