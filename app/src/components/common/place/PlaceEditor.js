import { useNavigation } from '@react-navigation/native';
import { capitalise } from '#domain/basics/words.js';
import { showSuccess } from '../../../services/toasts';
import { useLeaveGuard, Body, Button } from '../../kit';
import { PlaceFields } from './PlaceFields';

/**
 * The page that adds something with a place or, given its `id`, edits or removes it.
 * @param {{ noun: string, save: Function, remove: Function }} props `save` starts a
 *   mutation, `remove` says whether it has gone, and `children` are the fields above the place.
 */
export function PlaceEditor({ noun, id, form, save, remove, children }) {
  const navigation = useNavigation();
  const markSaved = useLeaveGuard(form.hasChanges);

  function leave() {
    markSaved();
    navigation.goBack();
  }

  async function send(values) {
    await save({ id, ...values }).unwrap();
    showSuccess(`${capitalise(noun)} saved`);
    leave();
  }

  const submit = id ? form.submitEdits(send) : form.submit(send);
  const removeAndLeave = async () => (await remove()) && leave();

  return (
    <Body
      footer={<Button title={`Save ${noun}`} writes isBusy={form.isSubmitting} onPress={submit} />}
    >
      {children}
      <PlaceFields form={form} />
      {id && <Button kind="quietDanger" title={`Remove ${noun}`} writes onPress={removeAndLeave} />}
    </Body>
  );
}
