import { View } from 'react-native';
import { USUAL_REPLIES, quickReplySchema } from '#domain/enquiries/choosing.js';
import { useRetry } from '../../hooks/useRetry';
import {
  useKeepQuickReplyMutation,
  useQuickRepliesQuery,
  useRemoveQuickReplyMutation,
} from '../../redux/api/quickRepliesApi';
import { showUndo, withToast } from '../../services/toasts';
import { Button, IconButton, Text, Touchable } from '../kit';

function Reply({ text, onPick, onRemove }) {
  return (
    <View className="flex-row items-center rounded-xl bg-fill">
      <Touchable className="flex-1 justify-center px-3.5 py-2" onPress={() => onPick(text)}>
        <Text color="label" numberOfLines={2}>
          {text}
        </Text>
      </Touchable>
      {onRemove && (
        <IconButton icon="x" color="muted" label={`Remove: ${text}`} writes onPress={onRemove} />
      )}
    </View>
  );
}

/** The user's own quick replies and then ours, with an offer to keep what they have `typed`. */
export function QuickReplies({ typed, onPick }) {
  const query = useQuickRepliesQuery();
  const retry = useRetry(query);
  const [keep, keeping] = useKeepQuickReplyMutation();
  const [remove] = useRemoveQuickReplyMutation();
  const own = query.data?.items ?? [];
  const isKept = (words) => own.some(({ text }) => text === words);
  const usual = USUAL_REPLIES.filter((text) => !isKept(text));
  const toKeep = quickReplySchema.safeParse({ text: typed }).data?.text;

  async function removeWithUndo({ id, text }) {
    if (await withToast(remove(id))) showUndo('Quick reply removed', () => withToast(keep(text)));
  }

  return (
    <View className="gap-2">
      {toKeep && !isKept(toKeep) && !usual.includes(toKeep) && (
        <Button
          kind="quiet"
          isSmall
          icon="bookmark"
          title="Keep my words as a quick reply"
          writes
          isBusy={keeping.isLoading}
          onPress={() => withToast(keep(toKeep))}
        />
      )}
      {own.map((reply) => (
        <Reply
          key={reply.id}
          text={reply.text}
          onPick={onPick}
          onRemove={() => removeWithUndo(reply)}
        />
      ))}
      {usual.map((text) => (
        <Reply key={text} text={text} onPick={onPick} />
      ))}
      {query.isError && !query.data && (
        <Button kind="quiet" isSmall title="Your own did not load. Retry" onPress={retry} />
      )}
    </View>
  );
}
