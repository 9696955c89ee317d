import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { canMove } from '#domain/basics/lifecycle.js';
import { ENQUIRY_LIFECYCLE, boxOf, sideOf } from '#domain/enquiries/lifecycle.js';
import { CallButton } from '../../components/enquiries/CallButton';
import { Conversation } from '../../components/enquiries/Conversation';
import { EnquiryList } from '../../components/enquiries/EnquiryList';
import { ThreadMenu } from '../../components/enquiries/ThreadMenu';
import { partyName } from '../../components/enquiries/threadText';
import {
  Bone,
  KeyboardAvoidingView,
  Panes,
  QueryView,
  Screen,
  Skeleton,
} from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { useEnquiryQuery } from '../../redux/api/enquiriesApi';
import { draftSuggested } from '../../redux/slices/outboxSlice';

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

/** Params: the enquiry's `id`, and optionally a `draft` to put in the message box. */
export function ThreadScreen({ navigation, route }) {
  const { id, draft } = route.params;
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const query = useEnquiryQuery(id);
  const enquiry = query.currentData;
  const userId = useUser().id;

  useEffect(() => {
    if (!draft) return;
    dispatch(draftSuggested({ enquiryId: id, text: draft }));
    navigation.setParams({ draft: undefined });
  }, [dispatch, draft, id, navigation]);

  return (
    <Panes side={<EnquiryList openId={id} openBox={enquiry && boxOf(enquiry, userId)} />}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <Screen
          key={id}
          width="wide"
          pageTitle="Conversation"
          title={enquiry ? partyName(enquiry.otherParty) : 'Enquiry'}
          actions={enquiry && <HeaderActions enquiry={enquiry} />}
        >
          <QueryView query={query} skeleton={SKELETON}>
            {() => <Conversation enquiry={enquiry} />}
          </QueryView>
        </Screen>
      </KeyboardAvoidingView>
    </Panes>
  );
}
