import { useState } from 'react';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { Body, Notice, StatusTabs } from '../kit';
import { FormButton } from './ActionButtons';
import { OpenProposals } from './Changes';
import { Ending } from './Ending';
import { paymentForm } from './forms/payments';
import { NextTerm } from './NextTerm';
import { PayRentButton, rentOf } from './PayRentButton';
import { Receipts } from './Receipts';
import { RentBook } from './RentBook';
import { TenancyHeading } from './TenancyCard';
import { Terms } from './Terms';
import { Totals } from './Totals';

const TABS = { book: 'Book', receipts: 'Receipts', terms: 'Terms', ending: 'Ending' };
const PARTS = { book: RentBook, receipts: Receipts, terms: Terms, ending: Ending };

function MainAction({ tenancy }) {
  const { role, nextDue } = tenancy;
  return role === 'tenant' ? (
    <PayRentButton rent={rentOf(tenancy, nextDue)} />
  ) : (
    <FormButton
      kind="primary"
      title={`Record rent for ${formatMonth(nextDue.month)}`}
      form={(today) => paymentForm(tenancy, today)}
    />
  );
}

function endingOf({ role, noticeBy, endDate }) {
  const lastDay = formatDate(endDate);
  if (!noticeBy) return `The last day is agreed as ${lastDay}.`;
  if (noticeBy === role) return `You gave notice. The last day is ${lastDay}.`;
  return noticeBy === 'tenant'
    ? `The tenant gave notice. The last day is ${lastDay}.`
    : `The landlord gave notice. The last day is ${lastDay}.`;
}

export function TenancyPage({ tenancy }) {
  const { role, status, totals, nextDue, credit, otherParty } = tenancy;
  const [tab, setTab] = useState('book');
  const Part = PARTS[tab];
  return (
    <Body footer={tab === 'book' && nextDue && <MainAction tenancy={tenancy} />}>
      <View className="gap-4">
        <TenancyHeading tenancy={tenancy} />
        <Totals totals={totals} role={role} />
        {status === 'on_notice' && (
          <Notice tone="waiting" icon="calendar">
            {endingOf(tenancy)}
          </Notice>
        )}
        {otherParty?.phoneLast4 === null && (
          <Notice tone="waiting">
            The other person’s number now belongs to someone else. Trust no request for money from
            it.
          </Notice>
        )}
        {credit > 0 && (
          <Notice tone="good">{`${formatRupees(credit)} has been paid beyond what is owed, and is held as credit.`}</Notice>
        )}
        <OpenProposals tenancy={tenancy} />
        <NextTerm tenancy={tenancy} />
        <View className="-mx-4 -mb-2">
          <StatusTabs tabs={TABS} value={tab} onChange={setTab} />
        </View>
      </View>
      <Part tenancy={tenancy} />
    </Body>
  );
}
