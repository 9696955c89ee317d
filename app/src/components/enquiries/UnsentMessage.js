import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { send } from '../../redux/sending';
import { unsentRemoved } from '../../redux/slices/outboxSlice';
import { Button, Text, useConfirm } from '../kit';
import { Bubble } from './Bubble';

const QUESTION = {
  title: 'Discard this message?',
  message: 'It has not been sent.',
  confirmTitle: 'Yes, discard it',
  isDestructive: true,
};

export function UnsentMessage({ message, canSend }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const discard = async () =>
    (await confirm(QUESTION)) && dispatch(unsentRemoved(message.clientId));
  return (
    <View className="pt-1.5">
      <Bubble text={message.text} isOwn>
        <Text
          variant="caption"
          color={message.isSending ? 'disabled' : 'badTint'}
          className="self-end"
        >
          {message.isSending ? 'Sending…' : 'Not sent'}
        </Text>
      </Bubble>
      {!message.isSending && (
        <View className="flex-row justify-end">
          <Button kind="quietDanger" isSmall title="Discard" onPress={discard} />
          {canSend && (
            <Button
              kind="quiet"
              isSmall
              icon="rotate-cw"
              title="Send again"
              writes
              onPress={() => dispatch(send(message))}
            />
          )}
        </View>
      )}
    </View>
  );
}
