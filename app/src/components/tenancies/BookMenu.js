import { useState } from 'react';
import { istDate } from '#domain/basics/time.js';
import { CHANGE_KINDS, canPropose, clashesWithRenewal } from '#domain/tenancies/changes.js';
import { canRecord } from '#domain/tenancies/entries.js';
import { serverNow } from '../../services/serverClock';
import { ActionSheet, IconButton } from '../kit';
import { billForm, electricityForm } from './forms/bills';
import { changeForm } from './forms/changes';
import { creditReturnForm } from './forms/deposit';
import { canTakeFromDeposit, fromDepositForm, paymentForm, waiverForm } from './forms/payments';
import { UpiQrSheet } from './upi/UpiQrSheet';
import { useFormSheet } from './useFormSheet';

const CHANGE_ICONS = {
  rent: 'trending-up',
  maintenance: 'tool',
  due_day: 'calendar',
  deposit: 'shield',
  last_day: 'log-out',
  stay_on: 'repeat',
  call_off: 'x-circle',
  correction: 'edit-2',
};

function entryRowsOf(tenancy) {
  const can = (kind) => tenancy.months.length > 0 && canRecord(tenancy, kind);
  return [
    can('outside') && ['check-circle', 'Record a payment', paymentForm],
    can('charge') && ['file-plus', 'Add a bill', billForm],
    can('charge') && ['zap', 'Add electricity', electricityForm],
    can('waiver') && ['minus-circle', 'Waive an amount', waiverForm],
    canTakeFromDeposit(tenancy) && ['shield', 'Take rent from the deposit', fromDepositForm],
    tenancy.credit > 0 &&
      canRecord(tenancy, 'deposit_return') && [
        'corner-up-left',
        'Record credit returned',
        creditReturnForm,
      ],
  ].filter(Boolean);
}

const changeRowsOf = (tenancy, today) =>
  Object.entries(CHANGE_KINDS)
    .filter(([kind]) => canPropose(tenancy, kind, today))
    .filter(([kind]) => !(tenancy.renewalId && clashesWithRenewal({ kind, terms: {} })))
    .map(([kind, { label }]) => [CHANGE_ICONS[kind], label, (...of) => changeForm(kind, ...of)]);

/** Everything but the month's rent, behind one button. */
export function BookMenu({ tenancy }) {
  const [shown, setShown] = useState(null);
  const [openForm, formSheet] = useFormSheet();
  const today = istDate(serverNow());
  const sheet = (name) => ({
    isOpen: shown === name,
    onClose: () => setShown((now) => (now === name ? null : now)),
  });
  const opening = ([icon, title, form]) => ({
    ...{ icon, title },
    writes: true,
    onPress: () => openForm({ title, ...form(tenancy, today) }),
  });
  const changes = changeRowsOf(tenancy, today).map(opening);
  const actions = [
    ...entryRowsOf(tenancy).map(opening),
    tenancy.role === 'landlord' && {
      icon: 'grid',
      title: 'Show UPI QR code',
      onPress: () => setShown('qr'),
    },
    changes.length > 0 && {
      icon: 'edit-3',
      title: 'Change the terms',
      onPress: () => setShown('changes'),
    },
  ];
  return (
    <>
      <IconButton icon="more-horizontal" label="More" onPress={() => setShown('menu')} />
      <ActionSheet title="Rent book" actions={actions} {...sheet('menu')} />
      <ActionSheet title="Change the terms" actions={changes} {...sheet('changes')} />
      <UpiQrSheet tenancy={tenancy} {...sheet('qr')} />
      {formSheet}
    </>
  );
}
