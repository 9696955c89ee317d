import { useState } from 'react';
import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { DAILY_LIMITS } from '#domain/enquiries/lifecycle.js';
import { OwnIntroductionRow } from '../introductions/OwnIntroduction';
import { Avatar, Button, Notice, Sheet, Text } from '../kit';
import { ReachButtons } from './ReachButtons';
import { SafetyLine } from './SafetyLine';
import { partyName } from './threadText';

function OwnerNumber({ owner, phoneE164, remainingToday }) {
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={owner.name} size={56} />
      <View className="flex-1">
        <Text color="label">{partyName(owner)}</Text>
        <Text variant="section" selectable>
          {formatPhone(phoneE164)}
        </Text>
        <Text variant="caption" color="muted">
          {`${remainingToday} of ${DAILY_LIMITS.reveals} numbers left today`}
        </Text>
      </View>
    </View>
  );
}

function Introducing({ opened }) {
  const [enquiry, setEnquiry] = useState(opened);
  return <OwnIntroductionRow enquiry={enquiry} onSent={setEnquiry} />;
}

/** @param {{ reveal?: { data?: object, error?: object } }} props The outcome of asking for the number. */
export function ContactSheet({
  isOpen,
  onClose,
  onMessage,
  enquiry,
  reveal: { data, error } = {},
}) {
  return (
    <Sheet title="Enquiry sent" isOpen={isOpen} onClose={onClose}>
      {data && <OwnerNumber owner={enquiry.otherParty} {...data} />}
      {error && (
        <Notice tone="info" title="The number cannot be shown yet">
          {error.message}
        </Notice>
      )}
      <SafetyLine />
      {data && <ReachButtons phoneE164={data.phoneE164} listing={enquiry.listing} />}
      <Button
        kind={data ? 'secondary' : 'primary'}
        icon="message-circle"
        title="Send a message"
        onPress={onMessage}
      />
      <Introducing opened={enquiry} />
    </Sheet>
  );
}
