import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isInPlay } from '#domain/enquiries/proposals.js';
import { ClosedNote } from './ClosedNote';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ProposalSheet } from './ProposalSheet';
import { ProposalShortcuts } from './ProposalShortcuts';
import { ThreadListing } from './ThreadListing';
import { useMarkThreadRead } from './useMarkThreadRead';

export function Conversation({ enquiry }) {
  const { bottom } = useSafeAreaInsets();
  const list = useRef(null);
  const [sheet, setSheet] = useState({ kind: 'visit', isEditing: true, isOpen: false });
  useMarkThreadRead(enquiry);

  const edit = (kind) => setSheet({ kind, isEditing: true, isOpen: true });
  const open = (kind) => setSheet({ kind, isEditing: !isInPlay(enquiry[kind]), isOpen: true });

  return (
    <>
      <ThreadListing enquiry={enquiry} />
      <MessageList ref={list} enquiry={enquiry} onRevise={edit} />
      <View className="gap-2 border-t border-line px-4 pt-2" style={{ paddingBottom: bottom + 10 }}>
        {enquiry.status === 'closed' ? (
          <ClosedNote enquiry={enquiry} />
        ) : (
          <>
            <ProposalShortcuts enquiry={enquiry} onOpen={open} />
            <Composer
              enquiryId={enquiry.id}
              hasQuickReplies={enquiry.otherParty.id === enquiry.seekerId}
              onSent={() => list.current.scrollToOffset({ offset: 0 })}
            />
          </>
        )}
      </View>
      <ProposalSheet
        {...sheet}
        enquiry={enquiry}
        onEdit={() => edit(sheet.kind)}
        onClose={() => setSheet((shown) => ({ ...shown, isOpen: false }))}
      />
    </>
  );
}
