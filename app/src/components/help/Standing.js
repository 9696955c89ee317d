import { formatInstant } from '#domain/basics/time.js';
import { DAYS_TO_CLOSE } from '#domain/help/rules.js';
import { Notice } from '../kit';

const WHERE_TO_LOOK = {
  member: 'We will tell you in your inbox.',
  guest: 'We will not text you. Come back to Help on this device to read the answer.',
};

/** Tells a writer what happens next. */
export function Standing({ conversation: { status, dueAt, overdue, isHeldHere } }) {
  if (status === 'closed') {
    return <Notice title="This conversation is closed">Write again to reopen it.</Notice>;
  }
  if (status === 'answered') {
    return (
      <Notice tone="good" title="We have answered">
        {`If you write nothing more, this closes ${DAYS_TO_CLOSE} days after our answer.`}
      </Notice>
    );
  }
  const title = overdue
    ? 'Sorry, we are running late. We will still answer.'
    : `We will answer by ${formatInstant(dueAt)}`;
  return (
    <Notice tone={overdue ? 'waiting' : 'info'} icon="clock" title={title}>
      {WHERE_TO_LOOK[isHeldHere ? 'guest' : 'member']}
    </Notice>
  );
}
