import { useState } from 'react';
import { View } from 'react-native';
import { UNNAMED } from '#domain/accounts/names.js';
import { formatAge, formatDay, formatInstant } from '#domain/basics/time.js';
import { OFFER } from '#domain/enquiries/offers.js';
import { itemsOf } from '../../redux/api/api';
import { serverNow } from '../../services/serverClock';
import { Avatar, Bone, Button, Icon, PendingPart, Row } from '../kit';

export const SOMEONE_ELSE = 'someone_else';
export const UNSAID = 'unsaid';

const SHOWN_AT_FIRST = 4;

const STAGES = {
  agreed: ({ offer }, listing) => `Offer accepted: ${OFFER.describe(offer, listing)}`,
  visited: ({ visitAt }) => `Visited on ${formatDay(visitAt)}`,
  visiting: ({ visitAt }) => `Visit on ${formatInstant(visitAt)}`,
  enquired: ({ activeAt }) => `Last in touch ${formatAge(activeAt, serverNow())}`,
};

function Choice({ name, icon, isChosen, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      leading={<Avatar name={name} icon={icon} size={40} />}
      trailing={
        <Icon
          name={isChosen ? 'check-circle' : 'circle'}
          size={22}
          color={isChosen ? 'forest' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}

/**
 * A choice of whom a listing went to. `value` is an enquiry's id, `SOMEONE_ELSE` or `UNSAID`.
 * @param {{ known?: object }} props `known` is an enquiry to offer first, wherever it is in `query`.
 */
export function Candidates({ listing, query, known, value, onChange }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const loaded = itemsOf(query.currentData);
  const isKnown = ({ enquiryId }) => enquiryId === known?.id;
  const first =
    known && (loaded.find(isKnown) ?? { enquiryId: known.id, name: known.otherParty.name });
  const all = [first, ...loaded.filter((candidate) => !isKnown(candidate))].filter(Boolean);
  const shown = all.filter(
    ({ enquiryId }, index) => isUnfolded || index < SHOWN_AT_FIRST || enquiryId === value,
  );

  // Folding again brings the button beneath back into view.
  const choice = (key) => ({
    isChosen: key === value,
    onPress() {
      onChange(key);
      setIsUnfolded(false);
    },
  });

  return (
    <View className="gap-1">
      {!query.currentData && (
        <PendingPart
          name="Those who enquired"
          query={query}
          bones={<Bone className="h-14 rounded-2xl" />}
        />
      )}
      <View role="radiogroup" aria-label="To whom">
        {shown.map((candidate) => (
          <Choice
            key={candidate.enquiryId}
            name={candidate.name}
            title={candidate.name ?? UNNAMED}
            detail={STAGES[candidate.stage]?.(candidate, listing)}
            {...choice(candidate.enquiryId)}
          />
        ))}
        {(shown.length < all.length || query.hasNextPage) && (
          <Button
            kind="quiet"
            isSmall
            title="Show more who enquired"
            isBusy={query.isFetchingNextPage}
            onPress={() => (isUnfolded ? query.fetchNextPage() : setIsUnfolded(true))}
          />
        )}
        <Choice icon="user-plus" title="Someone else" {...choice(SOMEONE_ELSE)} />
        <Choice icon="eye-off" title="I would rather not say" {...choice(UNSAID)} />
      </View>
    </View>
  );
}
