/** Single keys are for a laptop's browser. */
export function useKey() {}

export const useHasKeys = () => false;
