import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { addressTitle } from '#domain/places/addresses.js';
import { landmarkAt } from '#domain/places/landmarks.js';
import { roughly } from '#domain/search/distances.js';
import { placesOf, pointText } from '#domain/search/near.js';
import { placeName, whereText } from '#domain/search/wording.js';
import { useAddressesQuery } from '../redux/api/addressesApi';
import { selectLastSearch } from '../redux/slices/recentSearchesSlice';
import { landmarkIcon } from '../utils/landmarkIcon';
import { useCityId } from './useCityId';
import { useUser } from './useUser';

function named(cityId, point, addresses = []) {
  const landmark = landmarkAt(point);
  const address =
    !landmark && addresses.find((saved) => pointText(roughly(saved)) === pointText(point));
  if (address) return { ...point, name: addressTitle(address), icon: 'bookmark', isSaved: true };
  const icon = landmark ? landmarkIcon(landmark) : 'map-pin';
  return { ...point, name: placeName(cityId, point), icon };
}

/**
 * A search's places with their names, which for a saved address is its own label. The array stays
 * the same for as long as they do.
 * @returns {{ lat: number, lng: number, name: string, icon: string, isSaved?: true }[]}
 */
export function usePlaces({ cityId, near }) {
  const asked = JSON.stringify(placesOf({ near }));
  const points = useMemo(() => JSON.parse(asked), [asked]);
  const { addresses } = useAddressesQuery(undefined, {
    skip: !useUser() || points.every(landmarkAt),
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ addresses: data?.items }),
  });
  return useMemo(
    () => points.map((point) => named(cityId, point, addresses)),
    [addresses, cityId, points],
  );
}

/** `whereText`, with a saved address under its own label. */
export function useWhereText(search) {
  const names = usePlaces(search).map(({ name }) => name);
  return whereText(search, names);
}

/** The search that the Search tab showed last, or else one of the user's whole city. */
export function useLastSearch() {
  const cityId = useCityId();
  return useSelector((state) => selectLastSearch(state, cityId)) ?? { cityId };
}

export const useLastPlaces = () => usePlaces(useLastSearch());
