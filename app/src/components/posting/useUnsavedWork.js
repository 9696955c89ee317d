import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { holdsChanges, selectWork } from '../../redux/slices/postingSlice';
import { showNews } from '../../services/toasts';

function noteOn(work) {
  if (!holdsChanges(work)) return null;
  return work.photos?.some(({ url }) => !url)
    ? 'Some photos have not uploaded yet'
    : 'Unsaved changes on this phone';
}

/**
 * What this phone holds of a saved listing that the server lacks. `unsavedNote` says so, or is null.
 * `unlessUnsaved(send)` gives an action that opens the form instead of sending the older version.
 */
export function useUnsavedWork(id) {
  const navigation = useNavigation();
  const unsavedNote = useSelector((state) => noteOn(selectWork(state, id)));
  const openForm = () => navigation.navigate('PostListing', { id });

  function finishInForm() {
    openForm();
    showNews('Not sent yet. Check your changes, then send it from the last step.');
  }

  return { unsavedNote, openForm, unlessUnsaved: (send) => (unsavedNote ? finishInForm : send) };
}
