import { View } from 'react-native';
import { isOverdue } from '#domain/agreements/rules.js';
import { formatInstant } from '#domain/basics/time.js';
import { useNow } from '../../hooks/useNow';
import { Notice, Timeline } from '../kit';

function stepsOf({ createdAt, takenUpAt, cancelledAt, dueAt }) {
  const done = (title, at) => ({ title, detail: formatInstant(at), isDone: true });
  const past = [
    done('Request received', createdAt),
    ...(takenUpAt ? [done('Drafting started', takenUpAt)] : []),
  ];
  if (cancelledAt)
    return [
      ...past,
      { title: 'Request cancelled', detail: formatInstant(cancelledAt), isStopped: true },
    ];
  return [
    ...past,
    ...(takenUpAt ? [] : [{ title: 'We draft and check it', isCurrent: true }]),
    {
      title: 'Your PDF is ready',
      detail: `Due by ${formatInstant(dueAt)}`,
      isCurrent: Boolean(takenUpAt),
    },
  ];
}

/** Where a request that has not been delivered stands. */
export function AgreementProgress({ agreement }) {
  const now = useNow();
  return (
    <View className="gap-5">
      <Timeline steps={stepsOf(agreement)} />
      {isOverdue(agreement, now) && (
        <Notice tone="waiting" title="Sorry, this is late">
          It has been flagged to our team. We will tell you as soon as it is ready.
        </Notice>
      )}
      {agreement.cancelReason && (
        <Notice title="Why we cancelled it">{agreement.cancelReason}</Notice>
      )}
    </View>
  );
}
