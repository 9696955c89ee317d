import { useEffect, useState } from 'react';
import { stateLabels } from '#domain/basics/lifecycle.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { IconButton, PagedList, Screen, StatusTabs } from '../../components/kit';
import { DraftAudience } from '../../components/my-listings/DraftAudience';
import { EMPTY_TABS } from '../../components/my-listings/emptyTabs';
import { OpenWebQuestion } from '../../components/my-listings/OpenWebQuestion';
import { OwnListingActions } from '../../components/my-listings/OwnListingActions';
import { OwnListingRow } from '../../components/my-listings/OwnListingRow';
import { OwnerShareSheet } from '../../components/sharing/OwnerShareSheet';
import { itemsOf } from '../../redux/api/api';
import { useMyListingCountsQuery, useMyListingsInfiniteQuery } from '../../redux/api/listingsApi';

const TABS = stateLabels(LISTING_LIFECYCLE);
const OPENING_ORDER = ['live', 'rejected', 'pending_verification', 'draft', 'closed'];

export function MyListingsScreen({ navigation, route }) {
  const status = OPENING_ORDER.find((tab) => tab === route.params?.status);
  const { data: counts, isLoading: isCounting } = useMyListingCountsQuery();
  const query = useMyListingsInfiniteQuery(status, { skip: !status });
  const [menu, setMenu] = useState(null);
  const [sharing, setSharing] = useState(null);
  // Not a copy, since the sheet can change the listing.
  const shared = sharing && itemsOf(query.currentData).find(({ id }) => id === sharing.id);
  const renewMenu = (listing) =>
    setMenu((latest) => (latest.listing.id === listing.id ? { ...latest, listing } : latest));
  const post = () => navigation.navigate('PostListing');

  // With no tab asked for, open the first that has something in it.
  useEffect(() => {
    if (status || isCounting) return;
    navigation.setParams({ status: OPENING_ORDER.find((tab) => counts?.[tab] > 0) ?? 'live' });
  }, [status, isCounting, counts, navigation]);

  const { invitesPosting, ...empty } = EMPTY_TABS[status ?? 'live'];
  return (
    <Screen
      title="My listings"
      actions={<IconButton icon="plus" label="Post property" writes onPress={post} />}
    >
      <StatusTabs
        tabs={TABS}
        counts={counts}
        value={status}
        onChange={(tab) => navigation.setParams({ status: tab })}
      />
      <PagedList
        key={status}
        query={query}
        header={<OpenWebQuestion />}
        empty={{
          ...empty,
          action: invitesPosting && { title: 'Post property', writes: true, onPress: post },
        }}
        renderItem={({ item: listing }) => (
          <OwnListingRow listing={listing} onMenu={() => setMenu({ listing, isOpen: true })} />
        )}
      />
      {menu && (
        <OwnListingActions
          {...menu}
          onShare={() => setSharing({ id: menu.listing.id, isOpen: true })}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        >
          {menu.listing.status === 'draft' && (
            <DraftAudience listing={menu.listing} onChanged={renewMenu} />
          )}
        </OwnListingActions>
      )}
      {shared && (
        <OwnerShareSheet
          listing={shared}
          isOpen={sharing.isOpen}
          onClose={() => setSharing({ ...sharing, isOpen: false })}
        />
      )}
    </Screen>
  );
}
