import { CITY_NAMES } from '#domain/basics/cities.js';
import { endOf } from '#domain/enquiries/visit-timetable.js';
import { addToCalendar } from '../../services/calendar';
import { showFailure } from '../../services/toasts';
import { partyName } from './threadText';

export const addVisitToCalendar = (visit, { listing, otherParty }) =>
  addToCalendar({
    id: visit.id,
    title: `Visit with ${partyName(otherParty)}: ${listing.title}`,
    location: `${listing.locality}, ${CITY_NAMES[listing.cityId]}`,
    notes: 'To move or cancel this visit, open Enquiries in Chaabi.',
    startDate: new Date(visit.startsAt),
    endDate: endOf(visit),
  }).catch(() =>
    showFailure({ message: 'Your calendar did not open. Check that Chaabi may use it.' }),
  );
