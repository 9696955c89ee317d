import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { countOf } from '#domain/basics/words.js';
import { formatFinancialYear } from '#domain/tenancies/schedule.js';
import { useReceiptYearsQuery } from '../../redux/api/tenanciesApi';
import { ActionSheet, Avatar, PendingPart, Row, Section, Text } from '../kit';
import { LedgerButton } from './LedgerButton';
import { ReceiptNames } from './ReceiptNames';

/**
 * Opens receipts, first asking whose share they are for if the tenancy names co-tenants.
 * @returns {[open: (unit: 'month' | 'year', value: string | number) => void, sheet: import('react').ReactNode]}
 */
export function useOpenReceipts({ id, coTenants }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState(null);
  const show = ({ unit, value }, share = '') =>
    navigation.navigate('Document', {
      url: `/tenancies/${id}/receipts?${unit}=${value}${share}`,
      title: unit === 'year' ? 'Rent receipts' : 'Rent receipt',
      name: `rent-receipts-${value}.pdf`,
    });
  const choices = [
    { icon: 'users', title: 'The whole rent', onPress: () => show(asked) },
    ...coTenants.map(({ name }, index) => ({
      icon: 'user',
      title: `${name}’s share`,
      onPress: () => show(asked, `&tenant=${index}`),
    })),
  ];
  return [
    (unit, value) => (coTenants.length > 0 ? setAsked : show)({ unit, value }),
    <ActionSheet
      key="whose"
      title="Whose receipt?"
      actions={choices}
      isOpen={Boolean(asked)}
      onClose={() => setAsked(null)}
    />,
  ];
}

function Years({ tenancy }) {
  const query = useReceiptYearsQuery(tenancy.id);
  const [openReceipts, sheet] = useOpenReceipts(tenancy);
  const years = query.currentData?.years;
  if (!years) return <PendingPart name="Receipts" query={query} />;
  return (
    <View>
      <Text color="muted" className="pb-2">
        {years.length > 0
          ? 'One PDF for each financial year, renewals included, ready to sign. For a single month, open it in the book.'
          : 'Receipts appear here once rent is paid or recorded.'}
      </Text>
      {years.map(({ year, rentPaid, months }) => (
        <Row
          key={year}
          leading={<Avatar icon="file-text" size={44} />}
          title={formatFinancialYear(year)}
          detail={`${formatRupees(rentPaid)} · ${countOf(months, 'month')}`}
          onPress={() => openReceipts('year', year)}
        />
      ))}
      {sheet}
    </View>
  );
}

export const Receipts = ({ tenancy }) => (
  <Section title="Receipts for HRA">
    <View>
      <Years tenancy={tenancy} />
      <ReceiptNames tenancy={tenancy} />
    </View>
    <LedgerButton of={`/tenancies/${tenancy.id}`} />
  </Section>
);
