import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { Body, Notice, StatusTabs } from '../kit';
import { Ending } from './Ending';
import { NextTerm } from './NextTerm';
import { PayRentButton } from './PayRentButton';
import { Receipts } from './Receipts';
import { RecordRent } from './RecordRent';
import { RentBook } from './RentBook';
import { TenancyHeading } from './TenancyCard';
import { Terms } from './Terms';
import { Totals } from './Totals';

const TABS = { book: 'Book', receipts: 'Receipts', terms: 'Terms', ending: 'Ending' };
const PARTS = { book: RentBook, receipts: Receipts, terms: Terms, ending: Ending };

function MainAction({ tenancy }) {
  const { id, role, nextDue } = tenancy;
  const month = formatMonth(nextDue.month);
  return role === 'tenant' ? (
    <PayRentButton tenancyId={id} month={nextDue.month} title={`Pay rent for ${month}`} />
  ) : (
    <RecordRent tenancy={tenancy} row={nextDue} kind="primary" title={`Record rent for ${month}`} />
  );
}

export function TenancyPage({ tenancy }) {
  const { role, status, totals, nextDue, noticeBy, endDate, otherParty } = tenancy;
  const [tab, setTab] = useState('book');
  const Part = PARTS[tab];
  return (
    <Body footer={tab === 'book' && nextDue && <MainAction tenancy={tenancy} />}>
      <View className="gap-4">
        <TenancyHeading tenancy={tenancy} />
        <Totals totals={totals} role={role} />
        {status === 'on_notice' && (
          <Notice tone="waiting" icon="calendar">
            {`${noticeBy === role ? 'You' : `The ${noticeBy}`} gave notice. The last day is ${formatDate(endDate)}.`}
          </Notice>
        )}
        {otherParty?.phoneLast4 === null && (
          <Notice tone="waiting">
            The other person’s number now belongs to someone else. Trust no request for money from
            it.
          </Notice>
        )}
        <NextTerm tenancy={tenancy} />
        <View className="-mx-4 -mb-2">
          <StatusTabs tabs={TABS} value={tab} onChange={setTab} />
        </View>
      </View>
      <Part tenancy={tenancy} />
    </Body>
  );
}
