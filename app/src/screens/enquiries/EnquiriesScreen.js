import { useState } from 'react';
import { ENQUIRY_BOXES } from '#domain/enquiries/lifecycle.js';
import { EnquiryRow } from '../../components/enquiries/EnquiryRow';
import { InboxButton } from '../../components/inbox/InboxButton';
import { PagedList, Screen, StatusTabs } from '../../components/kit';
import { useNow } from '../../hooks/useNow';
import { useEnquiriesInfiniteQuery, useEnquirySummaryQuery } from '../../redux/api/enquiriesApi';

const emptyStates = (navigation) => ({
  received: {
    icon: 'inbox',
    title: 'No enquiries received',
    message: 'When someone asks about a property of yours, it appears here.',
    action: {
      title: 'Post property',
      writes: true,
      onPress: () => navigation.navigate('PostListing'),
    },
  },
  sent: {
    icon: 'message-circle',
    title: 'No enquiries sent',
    message: 'Find a place you like and contact its owner, with no broker in between.',
    action: { title: 'Find a property', onPress: () => navigation.navigate('Search') },
  },
});

export function EnquiriesScreen({ navigation }) {
  const now = useNow();
  const { data: summary } = useEnquirySummaryQuery();
  // It opens on the box that was active last, and then changes only by the user's hand.
  const [chosenBox, setChosenBox] = useState(null);
  if (!chosenBox && summary?.latestBox) setChosenBox(summary.latestBox);
  const box = chosenBox ?? 'sent';
  const enquiries = useEnquiriesInfiniteQuery(box);

  return (
    <Screen title="Enquiries" isRoot actions={<InboxButton />}>
      <StatusTabs
        tabs={ENQUIRY_BOXES}
        counts={summary?.unread}
        value={box}
        onChange={setChosenBox}
      />
      <PagedList
        key={box}
        query={enquiries}
        empty={emptyStates(navigation)[box]}
        renderItem={({ item }) => (
          <EnquiryRow
            enquiry={item}
            now={now}
            onPress={() => navigation.navigate('Thread', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
