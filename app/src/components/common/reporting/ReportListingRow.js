import { useState } from 'react';
import { View } from 'react-native';
import { isStaff } from '#domain/accounts/accounts.js';
import { useMembersOnly } from '../../../hooks/useErrand';
import { useUser } from '../../../hooks/useUser';
import { Row } from '../../kit';
import { ReportSheet } from './ReportSheet';
import { StandingRow } from './StandingRow';

const TITLE = 'Report this listing';

export function ReportListingRow({ listing }) {
  const [isOpen, setIsOpen] = useState(false);
  const user = useUser();
  const report = useMembersOnly('report', () => setIsOpen(true), listing.id);
  return (
    <View className="border-y border-line">
      <Row
        icon="flag"
        title={TITLE}
        detail="Already taken, a broker or a scam? Tell us."
        writes
        onPress={report}
      />
      {user && isStaff(user) && <StandingRow listingId={listing.id} />}
      <ReportSheet
        title={TITLE}
        listing={listing}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
