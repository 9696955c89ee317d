import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatAge, formatDay } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { CLOSED_REASONS } from '#domain/listings/lifecycle.js';
import { useNow } from '../../hooks/useNow';
import { ListingRow } from '../common/listings/ListingRow';
import { AvailabilityPrompt } from '../freshness/AvailabilityPrompt';
import { KeepDraft } from '../freshness/KeepDraft';
import { Button, Icon, IconButton, Notice, Text, Touchable } from '../kit';
import { useUnsavedWork } from '../posting/useUnsavedWork';
import { StatsLink } from '../stats/StatsLink';

const LATEST_EVENT = {
  draft: ({ updatedAt }, now) => `Saved ${formatAge(updatedAt, now)}`,
  pending_verification: ({ submittedAt }, now) => `Sent ${formatAge(submittedAt, now)}`,
  live: ({ confirmedAt }, now) => `Confirmed ${formatAge(confirmedAt, now)}`,
  rejected: () => 'Needs changes',
  closed: ({ closedReason }) => CLOSED_REASONS[closedReason],
};

function Standing({ listing }) {
  const { status, isPublic } = listing;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="caption" color="muted">
        {LATEST_EVENT[status](listing, useNow())}
      </Text>
      {status === 'live' && isPublic === false && (
        <Text variant="caption" color="muted">
          Members only
        </Text>
      )}
    </View>
  );
}

function Progress({ listing }) {
  const navigation = useNavigation();
  const { id, enquiryCount } = listing;
  const color = enquiryCount > 0 ? 'forest' : 'muted';
  return (
    <View className="flex-row flex-wrap items-center gap-x-6">
      <Touchable
        onPress={() => navigation.navigate('ListingEnquiries', { id })}
        className="flex-row items-center gap-1.5 web:hover:bg-white"
      >
        <Icon name="message-circle" size={15} color={color} />
        <Text variant="caption" weight="semibold" color={color}>
          {countOf(enquiryCount, 'enquiry', 'enquiries')}
        </Text>
      </Touchable>
      <StatsLink listing={listing} />
    </View>
  );
}

function UnsavedWork({ id }) {
  const { unsavedNote, openForm } = useUnsavedWork(id);
  if (!unsavedNote) return null;
  return (
    <View className="mt-1.5 flex-row items-center rounded-2xl bg-mint py-1 pl-4">
      <Text color="label" className="flex-1">
        {unsavedNote}
      </Text>
      <Button kind="quiet" isSmall title="Finish" onPress={openForm} />
    </View>
  );
}

function DraftWarning({ listing }) {
  if (!listing.discardAt) return null;
  return (
    <KeepDraft listing={listing} className="mt-1.5 rounded-2xl bg-wash p-3.5">
      <Text color="label">
        {`This draft and its photos will be deleted on ${formatDay(listing.discardAt)} unless you keep it.`}
      </Text>
    </KeepDraft>
  );
}

export function OwnListingRow({ listing, onMenu }) {
  const navigation = useNavigation();
  const { id, status, title, rejectReason } = listing;
  const needsWork = status === 'draft' || status === 'rejected';
  return (
    <View className="mx-4 gap-1.5 border-b border-line pb-3.5 pt-2">
      <ListingRow
        listing={listing}
        detail={<Standing listing={listing} />}
        onPress={() => navigation.navigate(needsWork ? 'PostListing' : 'ListingDetail', { id })}
        trailing={
          <IconButton
            icon="more-vertical"
            label={`Actions for ${title ?? 'this draft'}`}
            className="-mr-3"
            onPress={onMenu}
          />
        }
      />
      {status !== 'draft' && <Progress listing={listing} />}
      <UnsavedWork id={id} />
      <DraftWarning listing={listing} />
      <AvailabilityPrompt listing={listing} />
      {rejectReason && (
        <View className="pt-1.5">
          <Notice tone="bad">{rejectReason}</Notice>
        </View>
      )}
    </View>
  );
}
