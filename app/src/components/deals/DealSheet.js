import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { itemsOf } from '../../redux/api/api';
import { useCandidatesInfiniteQuery, useMakeDealMutation } from '../../redux/api/dealsApi';
import { useCloseListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { Button, Sheet, Text } from '../kit';
import { Candidates, SOMEONE_ELSE, UNSAID } from './Candidates';
import { dealWordsFor } from './dealWording';

const OUTCOMES = {
  [SOMEONE_ELSE]: 'We tell everyone who enquired that it has gone, and cancel their visits.',
  [UNSAID]: 'We tell everyone who enquired that it is off the market. Their visits stay.',
};
const TO_A_SEEKER =
  'We tell this person. The others hear only that it has gone, and their visits are cancelled.';

function Question({ listing, enquiry, onClosed }) {
  const query = useCandidatesInfiniteQuery(listing.id);
  const [makeDeal, making] = useMakeDealMutation();
  const [closeListing, closing] = useCloseListingMutation();
  const [picked, setPicked] = useState(enquiry?.id);
  const count = query.currentData ? itemsOf(query.currentData).length : listing.enquiryCount;
  const hasNobody = count === 0;
  const answer = picked ?? (hasNobody ? UNSAID : undefined);
  const { consent, done } = dealWordsFor(listing);

  async function close() {
    const enquiryId = answer === SOMEONE_ELSE ? null : answer;
    const request =
      answer === UNSAID ? closeListing(listing.id) : makeDeal({ listingId: listing.id, enquiryId });
    if (await withToast(request, done)) onClosed(answer);
  }

  return (
    <>
      <Candidates {...{ listing, query }} known={enquiry} value={answer} onChange={setPicked} />
      <Text color="label">
        {answer && !hasNobody
          ? (OUTCOMES[answer] ?? TO_A_SEEKER)
          : 'It will not show in search. You can relist it later.'}
      </Text>
      <Button
        title={consent}
        writes
        disabled={!answer}
        isBusy={making.isLoading || closing.isLoading}
        onPress={close}
      />
    </>
  );
}

/**
 * Marks a listing rented or sold, asks to whom, and leads to what comes next.
 * @param {{ enquiry?: object }} props Its seeker is chosen to begin with.
 */
export function DealSheet({ listing, enquiry, isOpen, onClose }) {
  const navigation = useNavigation();

  function leadOn(answer) {
    onClose();
    const hasSteps = answer === SOMEONE_ELSE ? listing.purpose === 'rent' : answer !== UNSAID;
    if (hasSteps) navigation.navigate('Deal', { id: listing.id });
  }

  return (
    <Sheet title={dealWordsFor(listing).question} isOpen={isOpen} onClose={onClose}>
      <Question listing={listing} enquiry={enquiry} onClosed={leadOn} />
    </Sheet>
  );
}
