import { skipToken } from '@reduxjs/toolkit/query/react';
import { istDate } from '#domain/basics/time.js';
import { AgreementForm } from '../../components/agreements/AgreementForm';
import { startingDetails } from '../../components/agreements/startingDetails';
import { FormSkeleton, Notice, Screen } from '../../components/kit';
import { useKeyed } from '../../hooks/useKeyed';
import { useUser } from '../../hooks/useUser';
import { useRequestAgreementMutation } from '../../redux/api/agreementsApi';
import { useEnquiryQuery } from '../../redux/api/enquiriesApi';
import { useListingQuery } from '../../redux/api/listingsApi';
import { isWithdrawn } from '../../redux/api/request';
import { serverNow } from '../../services/serverClock';
import { showSuccess } from '../../services/toasts';

export function RequestAgreementScreen({ navigation, route }) {
  const { listingId, enquiryId, ...agreed } = route.params ?? {};
  const user = useUser();
  const { data: listing, error } = useListingQuery(listingId ?? skipToken);
  const { data: enquiry, error: enquiryError } = useEnquiryQuery(enquiryId ?? skipToken);
  const requestAgreement = useKeyed(useRequestAgreementMutation());
  // These only save typing, so the form works without one that has gone or will not load.
  const isWaiting = (listingId && !listing && !error) || (enquiryId && !enquiry && !enquiryError);
  const link = isWithdrawn(error) ? {} : { listingId };

  function showRequest({ id }) {
    showSuccess('Request submitted');
    navigation.replace('Agreement', { id });
  }

  return (
    <Screen title="Request agreement">
      {isWaiting ? (
        <FormSkeleton />
      ) : (
        <AgreementForm
          details={startingDetails({ user, listing, enquiry, agreed, today: istDate(serverNow()) })}
          submitTitle="Submit request"
          save={(details) => requestAgreement({ ...details, ...link }).unwrap()}
          onSaved={showRequest}
        >
          <Notice tone="good" icon="clock" title="Ready within 24 hours">
            We prepare the PDF from these details, for you to stamp and sign.
          </Notice>
        </AgreementForm>
      )}
    </Screen>
  );
}
