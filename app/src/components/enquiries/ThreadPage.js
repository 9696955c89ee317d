import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canMove } from '#domain/basics/lifecycle.js';
import { ENQUIRY_LIFECYCLE, sideOf } from '#domain/enquiries/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { Bone, KeyboardAvoidingView, QueryView, Screen, Skeleton } from '../kit';
import { CallButton } from './CallButton';
import { Conversation } from './Conversation';
import { ThreadMenu } from './ThreadMenu';
import { partyName } from './threadText';

const SKELETON = (
  <Skeleton>
    <Bone className="h-14 rounded-2xl" />
    <Bone className="h-11 w-2/3 rounded-[20px]" />
    <Bone className="h-11 w-1/2 self-end rounded-[20px]" />
    <Bone className="h-16 w-3/4 rounded-[20px]" />
    <Bone className="h-11 w-3/5 self-end rounded-[20px]" />
  </Skeleton>
);

function HeaderActions({ enquiry }) {
  const side = sideOf(enquiry, useUser().id);
  return (
    <>
      {canMove(ENQUIRY_LIFECYCLE, enquiry.status, 'reveal', side) && (
        <CallButton enquiry={enquiry} />
      )}
      <ThreadMenu enquiry={enquiry} />
    </>
  );
}

/** A thread under its title bar, given the `query` of the enquiry with this `id`. */
export function ThreadPage({ id, query, onBack }) {
  const { bottom } = useSafeAreaInsets();
  const enquiry = query.currentData;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen
        key={id}
        width="wide"
        pageTitle="Conversation"
        title={enquiry ? partyName(enquiry.otherParty) : 'Enquiry'}
        onBack={onBack}
        actions={enquiry && <HeaderActions enquiry={enquiry} />}
      >
        <QueryView query={query} skeleton={SKELETON}>
          {() => <Conversation enquiry={enquiry} />}
        </QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
