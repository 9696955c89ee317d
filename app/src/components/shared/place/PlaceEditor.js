import { useNavigation } from '@react-navigation/native';
import { capitalise } from '#domain/basics/words.js';
import { showSuccess, withToast } from '../../../services/toasts';
import { useLeaveGuard, Body, Button, useConfirm } from '../../kit';
import { PlaceFields } from './PlaceFields';

/**
 * The page that adds something with a place or, given its `id`, edits or removes it.
 * @param {{ noun: string, save: Function, remove: Function }} props `save` and `remove` start
 *   mutations, and `children` are the fields above the place.
 */
export function PlaceEditor({ noun, id, form, save, remove, children }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const markSaved = useLeaveGuard(form.hasChanges);

  function finish(outcome) {
    showSuccess(`${capitalise(noun)} ${outcome}`);
    markSaved();
    navigation.goBack();
  }

  const submit = form.submit(async (values) => {
    await save({ id, ...values }).unwrap();
    finish('saved');
  });

  async function confirmRemoval() {
    const isSure = await confirm({
      title: `Remove this ${noun}?`,
      message: 'Bookings that are already made stay as they are.',
      confirmTitle: 'Yes, remove',
      isDestructive: true,
    });
    if (isSure && (await withToast(remove(id)))) finish('removed');
  }

  return (
    <Body
      footer={<Button title={`Save ${noun}`} writes isBusy={form.isSubmitting} onPress={submit} />}
    >
      {children}
      <PlaceFields form={form} />
      {id && <Button kind="quietDanger" title={`Remove ${noun}`} writes onPress={confirmRemoval} />}
    </Body>
  );
}
