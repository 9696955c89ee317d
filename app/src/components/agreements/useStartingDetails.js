import { skipToken } from '@reduxjs/toolkit/query/react';
import { istDate } from '#domain/basics/time.js';
import { useUser } from '../../hooks/useUser';
import { useEnquiryQuery } from '../../redux/api/enquiriesApi';
import { useListingQuery } from '../../redux/api/listingsApi';
import { isWithdrawn } from '../../redux/api/request';
import { serverNow } from '../../services/serverClock';
import { startingDetails } from './startingDetails';

/**
 * What a form about a letting starts with, from a route's listing, enquiry and agreed terms. They
 * only save typing, so `details` waits for them, and then does without one that will not load.
 */
export function useStartingDetails({ listingId, enquiryId, ...agreed } = {}) {
  const user = useUser();
  const { data: listing, error } = useListingQuery(listingId ?? skipToken);
  const { data: enquiry, error: enquiryError } = useEnquiryQuery(enquiryId ?? skipToken);
  const isWaiting = (listingId && !listing && !error) || (enquiryId && !enquiry && !enquiryError);
  const today = istDate(serverNow());
  return {
    details: isWaiting ? null : startingDetails({ user, listing, enquiry, agreed, today }),
    listing,
    link: isWithdrawn(error) ? {} : { listingId },
  };
}
