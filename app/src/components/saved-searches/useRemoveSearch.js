import {
  useRemoveSavedSearchMutation,
  useSaveSearchMutation,
} from '../../redux/api/savedSearchesApi';
import { showUndo, withToast } from '../../services/toasts';

/** Gives a way to remove a saved search, with Undo, and whether a removal is under way. */
export function useRemoveSearch() {
  const [save] = useSaveSearchMutation();
  const [remove, { isLoading }] = useRemoveSavedSearchMutation();

  async function removeSearch({ id, filters }) {
    if (!(await withToast(remove(id)))) return;
    showUndo('Saved search removed', () => withToast(save({ filters })));
  }

  return [removeSearch, isLoading];
}
