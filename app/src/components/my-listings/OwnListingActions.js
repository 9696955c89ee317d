import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { canMove } from '#domain/basics/lifecycle.js';
import { listingProblems } from '#domain/listings/input.js';
import { LISTING_LIFECYCLE, closingMoveOf } from '#domain/listings/lifecycle.js';
import { similarTo } from '#domain/listings/similar.js';
import { isShareable } from '#domain/sharing/messages.js';
import { takesPapers } from '#domain/trust/papers.js';
import { OPEN_WEB } from '../../constants/openWeb';
import {
  useChangeListingMutation,
  useDeleteListingMutation,
  useSubmitListingMutation,
} from '../../redux/api/listingsApi';
import { workForgotten } from '../../redux/slices/postingSlice';
import { withToast } from '../../services/toasts';
import { DealSheet } from '../deals/DealSheet';
import { dealWordsFor } from '../deals/dealWording';
import { useAvailability } from '../freshness/useAvailability';
import { ActionSheet, useConfirm } from '../kit';
import { SUBMIT_TITLES } from '../posting/submitTitles';
import { useStartListing } from '../posting/useStartListing';
import { useUnsavedWork } from '../posting/useUnsavedWork';
import { VisitHoursSheet } from '../visits/VisitHoursSheet';

const GIVING_UP_REOPENING = {
  title: 'Relist it as new?',
  message:
    'It stays out of search until we have verified it again. Reopen would put it back at once.',
  confirmTitle: 'Yes, relist',
};

/** What an owner can do with a listing in its present status. Also takes Sheet's props. */
export function OwnListingActions({ listing, onShare, ...sheetProps }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [changeListing] = useChangeListingMutation();
  const [submitListing] = useSubmitListingMutation();
  const [deleteListing] = useDeleteListingMutation();
  const { id, version, status, title, enquiryCount, canReopen, isPublic } = listing;
  const { unsavedNote, openForm, unlessUnsaved } = useUnsavedWork(id);
  const startListing = useStartListing();
  const { keep } = useAvailability(listing);
  const [openSheet, setOpenSheet] = useState(null);
  const sheet = (name) => ({
    listing,
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const can = (move) => canMove(LISTING_LIFECYCLE, status, move, 'owner');
  const isComplete = Object.keys(listingProblems(listing)).length === 0;

  async function submit() {
    if (canReopen && !(await confirm(GIVING_UP_REOPENING))) return;
    await withToast(submitListing({ id, version }), 'Sent for verification');
  }

  function postSimilar() {
    const { fields, firstAsked } = similarTo(listing);
    return startListing({ ...fields, isPublic }, firstAsked);
  }

  async function remove() {
    const isSure = await confirm({
      title: status === 'draft' ? 'Delete this draft?' : 'Delete this listing?',
      message: `${enquiryCount > 0 ? 'Its open enquiries will close. ' : ''}This cannot be undone.`,
      confirmTitle: 'Yes, delete',
      isDestructive: true,
    });
    if (isSure && (await withToast(deleteListing(id), 'Deleted'))) dispatch(workForgotten(id));
  }

  const openWebAction = isPublic
    ? {
        icon: 'eye-off',
        title: 'Take off the open web',
        onPress: () => withToast(changeListing({ id, isPublic: false }), 'Now for members only'),
      }
    : {
        icon: 'globe',
        title: OPEN_WEB.show,
        detail: OPEN_WEB.meaning,
        onPress: () => withToast(changeListing({ id, isPublic: true }), OPEN_WEB.shown),
      };

  const actions = [
    { icon: 'edit-2', title: 'Edit', onPress: openForm },
    isShareable(listing) && { icon: 'share-2', title: 'Share or print a poster', onPress: onShare },
    can('submit') &&
      (isComplete || unsavedNote) && {
        icon: 'send',
        title: SUBMIT_TITLES[status],
        onPress: unlessUnsaved(submit),
      },
    status === 'live' && {
      icon: 'calendar',
      title: 'Visit hours',
      onPress: () => setOpenSheet('hours'),
    },
    status === 'live' && { icon: 'refresh-cw', title: 'Confirm it is available', onPress: keep },
    can(closingMoveOf(listing)) && {
      icon: 'check-circle',
      title: dealWordsFor(listing).action,
      onPress: () => setOpenSheet('deal'),
    },
    takesPapers(listing) && {
      icon: 'shield',
      title: 'Owner’s papers',
      onPress: () => navigation.navigate('ListingPapers', { id }),
    },
    status !== 'draft' && openWebAction,
    status !== 'draft' && { icon: 'copy', title: 'Post a similar one', onPress: postSimilar },
    status !== 'draft' && {
      icon: 'briefcase',
      title: 'Request management',
      onPress: () =>
        navigation.navigate('BookService', { category: 'property_management', listingId: id }),
    },
    { icon: 'trash-2', title: 'Delete', color: 'bad', onPress: remove },
  ];
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={title ?? 'Draft'}
        actions={actions.map((action) => action && { ...action, writes: true })}
      />
      <VisitHoursSheet {...sheet('hours')} />
      <DealSheet {...sheet('deal')} />
    </>
  );
}
