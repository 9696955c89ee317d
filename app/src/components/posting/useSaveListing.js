import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FACTS, factLabel } from '#domain/listings/facts.js';
import { differences, formValuesOf, readListingForm } from '#domain/listings/form.js';
import { VERIFICATION_TARGET_HOURS } from '#domain/listings/lifecycle.js';
import { fieldsToReverify } from '#domain/listings/vouched.js';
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

function reverificationQuestion(listing, names) {
  const labels = new Set(names.map((name) => factLabel(FACTS[name], listing)));
  return {
    title: 'This needs verifying again',
    message: `Your listing leaves search until we have checked it, usually within ${VERIFICATION_TARGET_HOURS} hours.\n\nTo be checked: ${[...labels].join(', ')}.`,
    confirmTitle: 'Save and re-verify',
    cancelTitle: 'Keep editing',
  };
}

function outcomeOf(before, after) {
  if (after.status === 'draft') return 'Draft saved';
  const hasJoinedQueue = after.status === 'pending_verification' && before.status !== after.status;
  return hasJoinedQueue ? 'Sent for verification' : 'Changes saved';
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
  async function save(action, fields) {
    if (!listing.id) return create({ ...fields, key: dispatch(newListingKey()) }).unwrap();
    const { listing: facts } = readListingForm(formValuesOf(listing));
    const changes = differences({ ...facts, isPublic: Boolean(listing.isPublic) }, fields);
    // A save with no changes is still sent, to learn the status that the listing has by now.
    if (action === 'submit' && Object.keys(changes).length === 0) return listing;
    const names = fieldsToReverify(listing, changes);
    if (names.length > 0 && !(await confirm(reverificationQuestion(listing, names))))
      return undefined;
    return change({ id: listing.id, ...changes }).unwrap();
  }

  async function send(action, fields) {
    setSending(action);
    try {
      const saved = await save(action, fields);
      if (!saved) return;
      onSaved(saved);
      const { id, version } = saved;
      const result = action === 'submit' ? await submit({ id, version }).unwrap() : saved;
      if (navigation.isFocused()) navigation.popTo('MyListings', { status: result.status });
      // Leaving with photos still to upload raises a toast of its own, which this one replaces.
      showSuccess(outcomeOf(listing, result));
    } catch (failure) {
      if (isKeyTaken(failure)) dispatch(newListingKeyTaken());
      if (!onRefused(failure.fields ?? {})) showFailure(failure);
    } finally {
      setSending(null);
    }
  }

  return { send: (action, fields) => oneAtATime(() => send(action, fields)), sending };
}
