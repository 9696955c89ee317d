import { useWatch } from 'react-hook-form';
import { useDebounced } from '../../hooks/useDebounced';

const TYPING_PAUSE_MS = 300;

/** A form's values as they were at the last pause, and whether they are still so. */
export function useSettledValues(control) {
  const values = useWatch({ control });
  const settled = useDebounced(values, TYPING_PAUSE_MS);
  return { settled, isCurrent: settled === values };
}
