import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { needsReverification } from '#domain/listings/changes.js';
import { differences, formValuesOf, readListingForm } from '#domain/listings/form.js';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { isKeyTaken } from '../../redux/api/keyedPost';
import {
  useChangeListingMutation,
  useCreateListingMutation,
  useSubmitListingMutation,
} from '../../redux/api/listingsApi';
import { newListingKey, newListingKeyTaken } from '../../redux/slices/postingSlice';
import { showFailure, showSuccess } from '../../services/toasts';
import { useConfirm } from '../kit';

const REVERIFICATION = {
  title: 'This needs verifying again',
  message:
    'A new price, address, type or set of photos takes your listing out of search until we have checked it, usually within 48 hours.',
  confirmTitle: 'Save and re-verify',
  cancelTitle: 'Keep editing',
};

function outcomeOf(before, after) {
  if (after.status !== before.status) return 'Sent for verification';
  return after.status === 'draft' ? 'Draft saved' : 'Changes saved';
}

/**
 * `send(action, fields)` saves the form, also submits it if the action is `submit`, and then opens
 * My listings. `sending` is the action under way. `onRefused` answers whether it could show the
 * server's field errors.
 */
export function useSaveListing(listing, { onSaved, onRefused }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [create] = useCreateListingMutation();
  const [change] = useChangeListingMutation();
  const [submit] = useSubmitListingMutation();
  const [sending, setSending] = useState(null);
  const oneAtATime = useOneAtATime();

  /** Sends only what the owner changed. Gives nothing if they decide against it. */
  async function save(fields) {
    if (!listing.id) return create({ ...fields, key: dispatch(newListingKey()) }).unwrap();
    const changes = differences(readListingForm(formValuesOf(listing)).listing, fields);
    if (Object.keys(changes).length === 0) return listing;
    const isUnlisting = listing.status === 'live' && needsReverification(listing, changes);
    if (isUnlisting && !(await confirm(REVERIFICATION))) return undefined;
    return change({ id: listing.id, ...changes }).unwrap();
  }

  async function send(action, fields) {
    setSending(action);
    try {
      const saved = await save(fields);
      if (!saved) return;
      onSaved(saved);
      const result = action === 'submit' ? await submit(saved.id).unwrap() : saved;
      showSuccess(outcomeOf(listing, result));
      if (navigation.isFocused()) navigation.popTo('MyListings', { status: result.status });
    } catch (failure) {
      if (isKeyTaken(failure)) dispatch(newListingKeyTaken());
      if (!onRefused(failure.fields ?? {})) showFailure(failure);
    } finally {
      setSending(null);
    }
  }

  return { send: (action, fields) => oneAtATime(() => send(action, fields)), sending };
}
