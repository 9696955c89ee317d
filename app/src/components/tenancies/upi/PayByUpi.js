import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { formatDay, formatMonth, istDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { upiPaymentSchema } from '#domain/tenancies/input.js';
import {
  isAsBegun,
  selectUpiPayment,
  upiPaymentBegun,
} from '../../../redux/slices/upiPaymentSlice';
import { copyText } from '../../../services/clipboard';
import { serverNow } from '../../../services/serverClock';
import { showFailure, showSuccess } from '../../../services/toasts';
import { useSheetForm, AmountField, Button, Notice, Sheet, Text, TextField } from '../../kit';
import { useRecordUpi } from './useRecordUpi';

async function copy(text, done) {
  if (await copyText(text)) showSuccess(done);
  else showFailure({ message: 'We could not copy it. Select the text and copy it yourself.' });
}

function UpiSteps({ rent, isOutdated, onRecorded }) {
  const { tenancyId, landlordName, upi, month, left, to, toPay } = rent;
  const dispatch = useDispatch();
  const begun = selectUpiPayment(useStore().getState());
  const record = useRecordUpi();
  const form = useSheetForm(upiPaymentSchema, { amount: groupDigits(toPay), note: '' });
  // The same key as Home's question, so that answering both records one payment.
  const [key] = useState(isAsBegun(begun, rent) ? begun.key : nanoid);
  const paymentOf = (values) => ({
    key,
    tenancyId,
    row: { month, left, to },
    date: istDate(serverNow()),
    ...values,
  });

  const copying = (textOf, done) =>
    form.submit(({ amount }) => {
      dispatch(upiPaymentBegun(paymentOf({ amount })));
      return copy(textOf(amount), done);
    });

  return (
    <>
      {upi.changedAt && (
        <Notice tone="waiting" title={`This UPI ID is new since ${formatDay(upi.changedAt)}`}>
          Check it with your landlord in person before you pay.
        </Notice>
      )}
      <View className="gap-2 rounded-2xl bg-wash p-3.5">
        <Text selectable variant="row" weight="semibold">
          {upi.upiId}
        </Text>
        <Text color="label">{`Pay this ID in your UPI app. Check there that the account is ${landlordName}’s.`}</Text>
        <Button
          kind="secondary"
          isSmall
          icon="copy"
          title="Copy UPI ID"
          onPress={copying(() => upi.upiId, 'UPI ID copied')}
        />
      </View>
      <AmountField
        control={form.control}
        name="amount"
        label={
          toPay > left ? `Due since ${formatMonth(month)}` : `Amount for ${formatMonth(month)}`
        }
        isRequired
      />
      <Button
        kind="secondary"
        isSmall
        icon="copy"
        title="Copy amount"
        onPress={copying(String, 'Amount copied')}
      />
      <TextField
        control={form.control}
        name="note"
        label="UPI reference, if you like"
        autoCorrect={false}
      />
      {isOutdated && !form.isSubmitting && (
        <Notice tone="waiting" title="The rent book has just changed">
          This payment may be in it already. Close this and check.
        </Notice>
      )}
      <Button
        title="I paid"
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit((values) => record(paymentOf(values)).then(onRecorded))}
      />
    </>
  );
}

/**
 * @param {{ rent: object }} props `rent` is a month with its `toPay`, and the tenancy's `tenancyId`,
 *   `landlordName` and `upi`. Also takes Button's.
 */
export function PayByUpi({ rent, ...buttonProps }) {
  const [opened, setOpened] = useState({ isOpen: false });
  const close = () => setOpened((state) => ({ ...state, isOpen: false }));
  const isOutdated =
    opened.isOpen &&
    ['tenancyId', 'month', 'toPay'].some((name) => rent[name] !== opened.rent[name]);
  return (
    <>
      <Button
        title="Pay by UPI"
        onPress={() => setOpened({ rent, isOpen: true })}
        {...buttonProps}
      />
      <Sheet title="Pay by UPI" isOpen={opened.isOpen} onClose={close}>
        <UpiSteps rent={opened.rent} isOutdated={isOutdated} onRecorded={close} />
      </Sheet>
    </>
  );
}
