import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { messageQueued, unsentRemoved } from '../../redux/slices/outboxSlice';
import { Button, Text, useConfirm } from '../kit';
import { Bubble } from './Bubble';

export function UnsentMessage({ message, canSend }) {
  const { clientId, text, failures, refusal } = message;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isHeldUp = !useIsOnline() || failures > 0;
  const progress = isHeldUp ? 'Waiting for connection' : 'Sending…';

  async function discard() {
    const question = {
      title: 'Discard this message?',
      message: refusal
        ? 'It has not been sent.'
        : 'We will stop trying to send it. If it has already arrived, it stays in the thread.',
      confirmTitle: 'Yes, discard it',
      isDestructive: true,
    };
    if (await confirm(question)) dispatch(unsentRemoved(clientId));
  }

  return (
    <View className="pt-1.5">
      <Bubble text={text} isOwn>
        <Text variant="caption" color={refusal ? 'badTint' : 'disabled'} className="self-end">
          {refusal ? 'Not sent' : progress}
        </Text>
      </Bubble>
      {Boolean(refusal) && (
        <Text variant="caption" color="bad" className="pt-1 text-right">
          {refusal}
        </Text>
      )}
      {Boolean(refusal || isHeldUp) && (
        <View className="flex-row justify-end">
          <Button kind="quietDanger" isSmall title="Discard" onPress={discard} />
          {Boolean(refusal) && canSend && (
            <Button
              kind="quiet"
              isSmall
              icon="rotate-cw"
              title="Send again"
              writes
              onPress={() => dispatch(messageQueued(message))}
            />
          )}
        </View>
      )}
    </View>
  );
}
