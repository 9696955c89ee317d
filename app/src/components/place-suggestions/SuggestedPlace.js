import { distanceKm } from '#domain/basics/geo.js';
import { groupDigits } from '#domain/basics/words.js';
import { changedFields } from '#domain/listings/changes.js';
import { useAnswerSuggestionMutation, usePlaceSuggestionQuery } from '../../redux/api/trustApi';
import { withToast } from '../../services/toasts';
import { PinMap } from '../common/map/PinMap';
import { Button, ButtonRow, Fact, Prompt } from '../kit';

const EFFECTS = {
  live: 'If you accept, it shows at once and your listing stays live.',
  pending_verification: 'If you accept, your listing keeps its place in the queue.',
  rejected: 'If you accept, you still need to send the listing again from My listings.',
};

/** What staff suggest for the owner's listing, if anything. */
export function SuggestedPlace({ listing }) {
  const suggestion = usePlaceSuggestionQuery(listing.id).currentData?.suggestion;
  const [answer, { isLoading }] = useAnswerSuggestionMutation();
  if (!suggestion) return null;
  const { id: suggestionId, locality, lat, lng } = suggestion;
  const isRenamed = changedFields(listing, { locality }).length > 0;
  const metres = Math.round(distanceKm(listing, suggestion) * 1000);
  const give = (move, outcome) => () =>
    withToast(answer({ id: listing.id, move, suggestionId }), outcome);
  return (
    <Prompt title="We suggest a better locality or pin" message={EFFECTS[listing.status]}>
      <Fact label="Locality" value={isRenamed && `${locality}, in place of ${listing.locality}`} />
      <Fact label="Pin" value={metres > 0 && `${groupDigits(metres)} m from yours`} />
      <ButtonRow>
        <Button
          kind="quiet"
          title="Keep mine"
          writes
          disabled={isLoading}
          onPress={give('decline', 'Kept as it was')}
        />
        <Button
          title="Accept"
          className="grow"
          writes
          disabled={isLoading}
          onPress={give('accept', 'Place updated')}
        />
      </ButtonRow>
      {metres > 0 && <PinMap key={suggestionId} {...{ lat, lng }} cityId={listing.cityId} />}
    </Prompt>
  );
}
