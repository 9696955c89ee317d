import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useListingNeighboursQuery, useListingReviewQuery } from '../../redux/api/verificationApi';
import { loadCardPhotos } from '../../services/photoCache';
import { showFailure, showNews } from '../../services/toasts';
import { useClaimFirstFree, useDeskCity } from '../common/staff/useNextInQueue';
import { useWidthClass } from '../kit';

const NONE_LEFT = {
  previous: 'No earlier listing is waiting for you',
  next: 'No other listing is waiting for you',
};

function useLoadedAhead(id) {
  const photos = useListingReviewQuery(id, { skip: !id }).currentData?.photos;
  useEffect(() => {
    if (photos) loadCardPhotos(photos);
  }, [photos]);
}

/**
 * The ways on from the listing under review, with the next one loaded ahead.
 * @returns {{ open: (id: string) => void, step: (side: 'previous' | 'next') => Promise<void>,
 *   moveOn: () => Promise<void> }} `moveOn` follows a decision, and leaves when nothing is next.
 */
export function useNeighbours(from) {
  const navigation = useNavigation();
  const isBesideQueue = useWidthClass() === 'laptop';
  const neighbours = useListingNeighboursQuery({ from, cityId: useDeskCity() });
  const claimFirstFree = useClaimFirstFree();
  const oneAtATime = useOneAtATime();
  useLoadedAhead(neighbours.currentData?.next[0]);

  // The queue beside it keeps its place, while on a phone the next page slides in.
  const open = (id) =>
    isBesideQueue ? navigation.setParams({ id }) : navigation.replace('ReviewListing', { id });

  const isStillHere = () =>
    navigation.isFocused() && navigation.getState().routes.at(-1).params.id === from;

  const go = (side, otherwise) =>
    oneAtATime(async () => {
      if (!isStillHere()) return;
      const { data, error } = await neighbours.refetch();
      const id = !error && isStillHere() && (await claimFirstFree(data[side]));
      if (!isStillHere()) return;
      if (id) open(id);
      else otherwise(error);
    });

  return {
    open,
    step: (side) => go(side, (error) => (error ? showFailure(error) : showNews(NONE_LEFT[side]))),
    moveOn: () => go('next', () => navigation.goBack()),
  };
}
