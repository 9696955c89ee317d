import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { messageSchema } from '#domain/enquiries/messages.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  draftChanged,
  draftSuggested,
  messageQueued,
  selectDraft,
} from '../../redux/slices/outboxSlice';
import { FieldError, Icon, Input, Touchable } from '../kit';
import { QuickRepliesButton } from '../quick-replies/QuickRepliesButton';
import { onEnter } from './onEnter';

// Phones grow a text box with its content by themselves; `fieldSizing` asks a browser to.
const GROWING = { minHeight: 44, maxHeight: 132, fieldSizing: 'content' };

/** The message box. Its draft is kept on the phone, so leaving or a restart loses nothing. */
export function Composer({ enquiryId, hasQuickReplies, onSent }) {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, enquiryId));
  const { data, error } = messageSchema.safeParse({ text: draft });
  const canSend = useIsOnline() && Boolean(data);
  const setDraft = (text) => dispatch(draftChanged({ enquiryId, text }));

  function sendDraft() {
    dispatch(messageQueued({ enquiryId, clientId: randomUUID(), text: data.text }));
    setDraft('');
    onSent();
  }

  return (
    <>
      <FieldError message={draft.trim() && error?.issues[0].message} />
      <View className="flex-row items-end gap-2">
        {hasQuickReplies && (
          <QuickRepliesButton
            typed={draft}
            onPick={(text) => dispatch(draftSuggested({ enquiryId, text }))}
          />
        )}
        <View className="flex-1">
          <Input
            label="Message"
            placeholder="Write a message"
            multiline
            value={draft}
            onChangeText={setDraft}
            onKeyPress={onEnter(() => canSend && sendDraft())}
            style={GROWING}
          />
        </View>
        <Touchable
          label="Send message"
          disabled={!canSend}
          onPress={sendDraft}
          className="h-[46px] w-[46px] items-center justify-center rounded-full bg-brand"
        >
          <Icon name="arrow-up" size={22} color="white" />
        </Touchable>
      </View>
    </>
  );
}
