import { canMove } from '#domain/basics/lifecycle.js';
import { BOOKING_LIFECYCLE, awaitsCancellationAnswer } from '#domain/bookings/lifecycle.js';
import { useHandleBookingMutation } from '../../redux/api/bookingsApi';
import { showFailure, showSuccess } from '../../services/toasts';
import { useDecisionSheets } from '../common/useDecisionSheets';
import { ReasonSheet, ActionSheet, Button, ButtonRow, useConfirm } from '../kit';
import { changedQuestion } from './changedQuestion';
import { ProviderSheet } from './ProviderSheet';

const DONE = {
  assign: 'Provider assigned',
  quote: 'Quote sent',
  start: 'Work started',
  complete: 'Booking completed',
  cancel: 'Booking cancelled',
  keep: 'Booking kept',
};

const QUESTIONS = {
  start: {
    title: 'Has the work started?',
    message: 'The customer is told, and this cannot be undone.',
    confirmTitle: 'Yes, it has started',
  },
  complete: {
    title: 'Is the work complete?',
    message: 'The customer is told, and the booking cannot be reopened.',
    confirmTitle: 'Yes, complete it',
  },
};

/** The likeliest next move as a button, with the rest in a menu beside it. */
export function StaffBookingActions({ booking, onDecided }) {
  const { id, status, version, providerName, cancelRequestedAt } = booking;
  const confirm = useConfirm();
  const [handle, { isLoading }] = useHandleBookingMutation();
  const { opens, sheetProps } = useDecisionSheets({
    version,
    ifChanged: changedQuestion(booking),
    decide: run,
  });

  async function run(action, values) {
    await handle({ id, action, ...values }).unwrap();
    showSuccess(DONE[action]);
    if (action !== 'assign') onDecided();
  }

  const asksThenRuns = (action) => async () => {
    if (await confirm(QUESTIONS[action])) run(action, { version }).catch(showFailure);
  };

  const callOff = {
    move: 'callOff',
    title: 'Cancel booking',
    icon: 'x-circle',
    color: 'bad',
    onPress: opens('cancel'),
  };
  const [main, ...others] = [
    cancelRequestedAt && callOff,
    cancelRequestedAt && {
      move: 'keep',
      title: 'Keep booking',
      icon: 'calendar',
      onPress: opens('keep'),
    },
    {
      move: 'quote',
      title: status === 'quoted' ? 'Replace quote' : 'Quote',
      icon: 'tag',
      onPress: opens('quote'),
    },
    { move: 'start', title: 'Start work', icon: 'play', onPress: asksThenRuns('start') },
    {
      move: 'complete',
      title: 'Complete',
      icon: 'check-circle',
      onPress: asksThenRuns('complete'),
    },
    {
      move: 'assign',
      title: providerName ? 'Change provider' : 'Assign provider',
      icon: 'user',
      onPress: opens('assign'),
    },
    !cancelRequestedAt && callOff,
  ]
    .filter((action) => action && canMove(BOOKING_LIFECYCLE, status, action.move, 'staff'))
    .filter(({ move }) => !awaitsCancellationAnswer(booking, move))
    .map(({ title, icon, color, onPress }) => ({ title, icon, color, onPress }));

  return (
    <ButtonRow>
      <Button kind="secondary" title="More" writes disabled={isLoading} onPress={opens('more')} />
      <Button
        kind={main.color ? 'danger' : 'primary'}
        title={main.title}
        className="grow"
        writes
        isBusy={isLoading}
        onPress={main.onPress}
      />
      <ActionSheet title="More actions" actions={others} {...sheetProps('more')} />
      <ProviderSheet isQuote booking={booking} {...sheetProps('quote')} />
      <ProviderSheet booking={booking} {...sheetProps('assign')} />
      <ReasonSheet
        title="Cancel this booking?"
        message="The customer sees your reason."
        suggestions={['Cancelled at your request', 'No provider is free at that time']}
        confirmTitle="Yes, cancel it"
        {...sheetProps('cancel')}
      />
      <ReasonSheet
        title="Keep this booking?"
        message="The customer sees why it cannot be cancelled."
        suggestions={[
          'The provider is on the way',
          'Materials have been bought',
          'The work is already done',
        ]}
        confirmTitle="Turn down the request"
        {...sheetProps('keep')}
      />
    </ButtonRow>
  );
}
