import { useSaveSearchMutation } from '../../redux/api/savedSearchesApi';
import { withToast } from '../../services/toasts';

/** @returns {[(search: object) => Promise<unknown>, boolean]} A way to save, and whether it is saving. */
export function useSaveSearch() {
  const [save, { isLoading }] = useSaveSearchMutation();
  const saveSearch = (filters) =>
    withToast(save({ filters }), 'Saved. New matches will reach your inbox.');
  return [saveSearch, isLoading];
}
