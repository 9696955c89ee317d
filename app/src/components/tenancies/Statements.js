import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { istDate } from '#domain/basics/time.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';
import { useNow } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { Button, Chips, Sheet, Text } from '../kit';
import { LedgerButton } from './LedgerButton';

const YEARS_OFFERED = 6;

function Choices({ onView }) {
  const thisYear = financialYearOf(istDate(useNow()));
  const [year, setYear] = useState(String(thisYear));
  const [share, isSharing] = useShareFile();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => thisYear - back);
  const [url, name] = ['/me/rent-roll/statement', `rent-statement-${year}`];
  const view = () =>
    onView({ url: `${url}?year=${year}`, title: 'Statement', name: `${name}.pdf` });
  return (
    <>
      <Text color="label">
        Rent, tax withheld, bills and deposits from April to March, for all your tenancies.
      </Text>
      <Chips
        label="Financial year"
        options={Object.fromEntries(
          years.map((each) => [each, `${each}–${String(each + 1).slice(2)}`]),
        )}
        value={year}
        onChange={setYear}
      />
      <Button title="View statement" icon="file-text" writes onPress={view} />
      <Button
        kind="secondary"
        title="Export statement (CSV)"
        icon="download"
        writes
        isBusy={isSharing}
        onPress={() =>
          share({ url: `${url}.csv?year=${year}`, name: `${name}.csv`, type: 'text/csv' })
        }
      />
      <LedgerButton of="/me/rent-roll" kind="quiet" title="Export ledger, all years (CSV)" />
    </>
  );
}

export function StatementsButton() {
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useNavigation();
  const close = () => setIsOpen(false);
  function view(document) {
    close();
    navigation.navigate('Document', document);
  }
  return (
    <>
      <Button
        kind="secondary"
        isSmall
        icon="file-text"
        title="Yearly statement"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Yearly statement" isOpen={isOpen} onClose={close}>
        <Choices onView={view} />
      </Sheet>
    </>
  );
}
