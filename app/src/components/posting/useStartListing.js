import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { startingValuesOf } from '#domain/listings/form.js';
import {
  NEW_LISTING,
  holdsChanges,
  newListingStarted,
  selectWork,
} from '../../redux/slices/postingSlice';
import { useConfirm } from '../kit';
import { STEPS } from './steps';

const REPLACING_WORK = {
  title: 'Replace your unfinished listing?',
  message: 'You began another listing on this phone and have not saved it. It will be lost.',
  confirmTitle: 'Yes, replace it',
  cancelTitle: 'Keep it',
  isDestructive: true,
};

/**
 * Gives a function that opens the form for a new listing, with some answers filled in.
 * @returns {(fields: object, firstAsked?: string) => Promise<void>} `fields` are a listing's own, and
 *   the form opens at the step of the one named `firstAsked`.
 */
export function useStartListing() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();

  return async function startListing({ photos, isPublic, ...fields }, firstAsked = 'type') {
    const isBusy = holdsChanges(selectWork(store.getState(), NEW_LISTING));
    if (isBusy && !(await confirm(REPLACING_WORK))) return;
    const step = STEPS.findIndex((each) => each.fields.includes(firstAsked));
    // The copy of a listing for members only starts as one too.
    const edits = { ...startingValuesOf(fields), ...(isPublic === false && { isPublic }) };
    dispatch(newListingStarted({ step, edits, photos }));
    navigation.navigate('PostListing');
  };
}
