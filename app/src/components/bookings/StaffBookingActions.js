import { useState } from 'react';
import { canMove } from '#domain/basics/lifecycle.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { useHandleBookingMutation } from '../../redux/api/bookingsApi';
import { showFailure, showSuccess } from '../../services/toasts';
import { ReasonSheet, ActionSheet, Button, ButtonRow, useConfirm } from '../kit';
import { ProviderSheet } from './ProviderSheet';

const DONE = {
  assign: 'Provider assigned',
  quote: 'Quote sent',
  start: 'Work started',
  complete: 'Booking completed',
  cancel: 'Booking cancelled',
  keep: 'Booking kept',
};

/** The likeliest next move as a button, with the rest in a menu beside it. */
export function StaffBookingActions({ booking, onDecided }) {
  const { id, status, providerName, cancelRequestedAt } = booking;
  const confirm = useConfirm();
  const [handle, { isLoading }] = useHandleBookingMutation();
  const [sheet, setSheet] = useState();
  const sheetProps = (name) => ({
    isOpen: sheet === name,
    onClose: () => setSheet((open) => (open === name ? undefined : open)),
  });

  const run = (action) => async (values) => {
    await handle({ id, action, ...values }).unwrap();
    setSheet(undefined);
    showSuccess(DONE[action]);
    if (action !== 'assign') onDecided();
  };

  async function complete() {
    const isSure = await confirm({
      title: 'Is the work complete?',
      message: 'The customer is told, and the booking cannot be reopened.',
      confirmTitle: 'Yes, complete it',
    });
    if (isSure) run('complete')().catch(showFailure);
  }

  const opens = (name) => () => setSheet(name);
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
    {
      move: 'start',
      title: 'Start work',
      icon: 'play',
      onPress: () => run('start')().catch(showFailure),
    },
    { move: 'complete', title: 'Complete', icon: 'check-circle', onPress: complete },
    {
      move: 'assign',
      title: providerName ? 'Change provider' : 'Assign provider',
      icon: 'user',
      onPress: opens('assign'),
    },
    !cancelRequestedAt && callOff,
  ]
    .filter((action) => action && canMove(BOOKING_LIFECYCLE, status, action.move, 'staff'))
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
      <ProviderSheet isQuote booking={booking} onSubmit={run('quote')} {...sheetProps('quote')} />
      <ProviderSheet booking={booking} onSubmit={run('assign')} {...sheetProps('assign')} />
      <ReasonSheet
        title="Cancel this booking?"
        message="The customer sees your reason."
        suggestions={['Cancelled at your request', 'No provider is free at that time']}
        confirmTitle="Yes, cancel it"
        onSubmit={run('cancel')}
        {...sheetProps('cancel')}
      />
      <ReasonSheet
        title="Keep this booking?"
        message="The customer sees why it cannot be cancelled."
        suggestions={['The provider is on the way', 'Materials have been bought']}
        confirmTitle="Turn down the request"
        onSubmit={run('keep')}
        {...sheetProps('keep')}
      />
    </ButtonRow>
  );
}
