import { useState } from 'react';
import { View } from 'react-native';
import { useVisitSlotsQuery } from '../../redux/api/visitHoursApi';
import { DealSheet } from '../deals/DealSheet';
import { ActionSheet, BottomBar, Button, ButtonRow, IconButton } from '../kit';
import { VisitHoursSheet } from '../visits/VisitHoursSheet';
import { ReplySheet } from './ReplySheet';
import { useMarking } from './useMarking';

const DEAL_TITLES = { rent: 'Mark rented to this person', sale: 'Mark sold to this person' };

const MARKINGS = [
  { mark: 'starred', icon: 'star', title: 'Star', detail: 'Only you see your marks.' },
  { mark: 'unlikely', icon: 'thumbs-down', title: 'Mark unlikely' },
  { mark: null, icon: 'x-circle', title: 'Clear marks' },
];

/** What an owner can do with the enquiries that they have ticked. */
export function SelectionActions({ listing, selection: { chosen, clear } }) {
  const markAs = useMarking(listing.id);
  const isLive = listing.status === 'live';
  const slots = useVisitSlotsQuery(listing.id, { skip: !isLive || chosen.length === 0 });
  const [shown, setShown] = useState(null);
  // A sheet keeps its people while it closes, by when the ticks have gone.
  const [reply, setReply] = useState({ kind: 'reply', recipients: [], opening: 0 });
  const [partner, setPartner] = useState();

  const sheet = (name) => ({
    isOpen: shown === name,
    onClose: () => setShown((current) => (current === name ? null : current)),
  });

  function write(kind) {
    setReply({ kind, recipients: chosen, opening: reply.opening + 1 });
    setShown('reply');
  }

  const invite = () => (slots.currentData?.slots.length > 0 ? write('invite') : setShown('hours'));

  const moreActions = [
    isLive &&
      chosen.length === 1 && {
        icon: 'key',
        title: DEAL_TITLES[listing.purpose],
        writes: true,
        onPress() {
          setPartner(chosen[0]);
          clear();
          setShown('deal');
        },
      },
    ...MARKINGS.map(({ mark, ...row }) => ({
      ...row,
      writes: true,
      onPress: async () => (await markAs(chosen, mark)) && clear(),
    })),
  ];

  return (
    <>
      {chosen.length > 0 && (
        <BottomBar>
          {isLive && (
            <Button
              icon="calendar"
              title="Invite to visit"
              writes
              isBusy={slots.isLoading}
              onPress={invite}
            />
          )}
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <ButtonRow>
                {Object.entries({ reply: 'Reply', decline: 'Decline' }).map(([kind, title]) => (
                  <Button
                    key={kind}
                    kind="secondary"
                    isSmall
                    title={title}
                    className="grow"
                    writes
                    onPress={() => write(kind)}
                  />
                ))}
              </ButtonRow>
            </View>
            <IconButton
              icon="more-horizontal"
              label="More for those selected"
              onPress={() => setShown('more')}
            />
          </View>
        </BottomBar>
      )}
      <ReplySheet {...reply} {...sheet('reply')} listingId={listing.id} onSent={clear} />
      <ActionSheet title="Those selected" actions={moreActions} {...sheet('more')} />
      <VisitHoursSheet listing={listing} {...sheet('hours')} onSaved={() => write('invite')} />
      <DealSheet listing={listing} enquiry={partner} {...sheet('deal')} />
    </>
  );
}
