import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMembersOnly } from '../../hooks/useErrand';
import { useKeyed } from '../../hooks/useKeyed';
import { useOpenEnquiryMutation, useProposeMutation } from '../../redux/api/enquiriesApi';
import { useVisitSlotsQuery } from '../../redux/api/visitHoursApi';
import { Avatar, Row, Sheet } from '../kit';
import { SlotPicker } from '../visits/SlotPicker';
import { VisitHoursSheet } from '../visits/VisitHoursSheet';

const Entry = (props) => (
  <View className="rounded-[20px] border border-line px-4">
    <Row leading={<Avatar icon="calendar" size={42} />} writes {...props} />
  </View>
);

function OwnHours({ listing, takesBookings }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Entry
        title="Visit hours"
        detail={takesBookings ? 'Seekers can book a slot' : 'Let seekers book a slot themselves'}
        onPress={() => setIsOpen(true)}
      />
      <VisitHoursSheet listing={listing} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function BookVisit({ listingId }) {
  const navigation = useNavigation();
  const [openEnquiry] = useOpenEnquiryMutation();
  const propose = useKeyed(useProposeMutation());
  const [isOpen, setIsOpen] = useState(false);
  const open = useMembersOnly('visit', () => setIsOpen(true), listingId);

  function showThread({ enquiryId }) {
    setIsOpen(false);
    navigation.navigate('Thread', { id: enquiryId });
  }

  async function proposeTime(terms) {
    const { id } = await openEnquiry({ listingId }).unwrap();
    showThread(await propose({ enquiryId: id, kind: 'visit', terms }).unwrap());
  }

  return (
    <>
      <Entry
        title="Book a visit"
        detail="Pick a time, and it is confirmed at once"
        onPress={open}
      />
      <Sheet title="Book a visit" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SlotPicker listingId={listingId} onBooked={showThread} onPropose={proposeTime} />
      </Sheet>
    </>
  );
}

/** A live listing's way to its visit hours: its owner sets them, and others book from them. */
export function VisitHours({ listing, isOwn }) {
  const { currentData } = useVisitSlotsQuery(listing.id);
  if (isOwn) return <OwnHours listing={listing} takesBookings={currentData?.isOpen} />;
  return currentData?.isOpen ? <BookVisit listingId={listing.id} /> : null;
}
