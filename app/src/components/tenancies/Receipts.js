import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { countOf } from '#domain/basics/words.js';
import { sumOf } from '#domain/tenancies/entries.js';
import { panSchema } from '#domain/tenancies/input.js';
import { financialYearOf, formatFinancialYear } from '#domain/tenancies/schedule.js';
import { Avatar, Row, Section, Text } from '../kit';
import { FormButton } from './ActionButtons';
import { LedgerButton } from './LedgerButton';
import { PanField } from './TenancyFields';

/** @returns {(unit: 'month' | 'year', value: string | number) => void} */
export function useOpenReceipts({ id }) {
  const navigation = useNavigation();
  return (unit, value) =>
    navigation.navigate('Document', {
      url: `/tenancies/${id}/receipts?${unit}=${value}`,
      title: unit === 'year' ? 'Rent receipts' : 'Rent receipt',
      name: `rent-receipts-${value}.pdf`,
    });
}

function Pan({ tenancy: { id, landlordPan } }) {
  const form = {
    schema: panSchema,
    defaults: { landlordPan: landlordPan ?? '' },
    fields: (control) => <PanField control={control} />,
    submitTitle: 'Save PAN',
    action: { id, method: 'PUT', path: 'pan', done: 'Saved' },
  };
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 py-3">
      <View className="shrink">
        <Text variant="row">PAN on receipts</Text>
        <Text color="muted">{landlordPan ?? 'Not given'}</Text>
      </View>
      <FormButton isSmall title={landlordPan ? 'Change PAN' : 'Add PAN'} form={() => form} />
    </View>
  );
}

export function Receipts({ tenancy }) {
  const openReceipts = useOpenReceipts(tenancy);
  const paid = tenancy.months.filter((row) => row.rentPaid > 0);
  const years = [...new Set(paid.map(({ month }) => financialYearOf(month)))].reverse();
  return (
    <Section title="Receipts for HRA">
      <Text color="muted">
        {years.length > 0
          ? 'One PDF for each financial year, ready to sign. For a single month, open it in the book.'
          : 'Receipts appear here once rent is paid or recorded.'}
      </Text>
      <View>
        {years.map((year) => {
          const months = paid.filter(({ month }) => financialYearOf(month) === year);
          return (
            <Row
              key={year}
              leading={<Avatar icon="file-text" size={44} />}
              title={formatFinancialYear(year)}
              detail={`${formatRupees(sumOf(months, 'rentPaid'))} · ${countOf(months.length, 'month')}`}
              onPress={() => openReceipts('year', year)}
            />
          );
        })}
        <Pan tenancy={tenancy} />
      </View>
      <LedgerButton of={`/tenancies/${tenancy.id}`} />
    </Section>
  );
}
