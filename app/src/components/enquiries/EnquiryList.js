import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ENQUIRY_BOXES } from '#domain/enquiries/lifecycle.js';
import { useNow } from '../../hooks/useNow';
import { useEnquiriesInfiniteQuery, useEnquirySummaryQuery } from '../../redux/api/enquiriesApi';
import { InboxButton } from '../inbox/InboxButton';
import { PagedList, Screen, StatusTabs } from '../kit';
import { EnquiryRow } from './EnquiryRow';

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

// A thread's page has a list of its own, which starts where the list that opened it stood.
let lastPress = null;
const rememberPress = (press) => void (lastPress = press);

/**
 * The user's enquiries, alone or beside a thread.
 * @param {{ openId?: string, openBox?: string }} props That thread, and its box once that is known.
 */
export function EnquiryList({ openId, openBox }) {
  const navigation = useNavigation();
  const list = useRef(null);
  const [start] = useState(() => (lastPress?.id === openId ? lastPress : null));
  const now = useNow();
  const { data: summary } = useEnquirySummaryQuery();
  // It opens on the box that was active last, and then follows the user's hand and the open thread.
  const [chosenBox, setChosenBox] = useState(start?.box);
  const [followedId, setFollowedId] = useState(null);
  if (openBox && followedId !== openId) {
    setFollowedId(openId);
    setChosenBox(openBox);
  } else if (!chosenBox && summary?.latestBox) setChosenBox(summary.latestBox);
  const box = chosenBox ?? 'sent';
  const enquiries = useEnquiriesInfiniteQuery(box);

  function open({ id }) {
    rememberPress({ id, box, offset: list.current.getAbsoluteLastScrollOffset() });
    navigation.navigate('Thread', { id });
  }

  function returnToStart() {
    if (start?.box === box) list.current?.scrollToOffset({ offset: start.offset, animated: false });
  }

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
        ref={list}
        query={enquiries}
        onLoad={returnToStart}
        empty={emptyStates(navigation)[box]}
        renderItem={({ item }) => (
          <EnquiryRow
            enquiry={item}
            now={now}
            isOpen={item.id === openId}
            onPress={() => open(item)}
          />
        )}
      />
    </Screen>
  );
}
