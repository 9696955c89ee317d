import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CITIES } from '#domain/basics/cities.js';
import { guestCityChosen, selectGuestCityId } from '../redux/slices/guestSlice';
import { useUser } from './useUser';

/** The city of a member's profile, or the one in which a guest is looking around. */
export function useCityId() {
  const guestCityId = useSelector(selectGuestCityId);
  return useUser()?.cityId ?? guestCityId ?? CITIES[0].id;
}

/** A guest who came by a link is never asked for a city: they take that of what it shows. */
export function useCityOfLink(cityId) {
  const dispatch = useDispatch();
  const isGuest = !useUser();
  const hasCity = Boolean(useSelector(selectGuestCityId));
  useEffect(() => {
    if (isGuest && !hasCity && cityId) dispatch(guestCityChosen(cityId));
  }, [cityId, dispatch, hasCity, isGuest]);
}
