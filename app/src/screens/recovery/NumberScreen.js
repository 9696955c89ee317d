import { useState } from 'react';
import { formatPhone, typedPhoneSchema } from '#domain/accounts/accounts.js';
import { canGiveBack } from '#domain/recovery/rules.js';
import {
  Body,
  IconButton,
  Notice,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Text,
  TextField,
} from '../../components/kit';
import { AccountCard } from '../../components/recovery/AccountCard';
import { GiveBackButton } from '../../components/recovery/GiveBackButton';
import { HeldAgainstNumber } from '../../components/recovery/HeldAgainstNumber';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useNumberQuery } from '../../redux/api/recoveryApi';

function Findings({ phone }) {
  const query = useNumberQuery(phone);
  if (query.error?.fields.phone) return <Notice tone="bad">{query.error.fields.phone}</Notice>;
  return (
    <QueryView query={query} skeleton={<Skeleton />}>
      {(number) => (
        <Section title={formatPhone(number.phoneE164)}>
          <HeldAgainstNumber number={number} />
          {number.accounts.length === 0 && <Text color="muted">It has no account.</Text>}
          {number.accounts.map((account) => (
            <AccountCard key={account.id} account={account}>
              {canGiveBack(account) && <GiveBackButton account={account} />}
            </AccountCard>
          ))}
        </Section>
      )}
    </QueryView>
  );
}

export function NumberScreen() {
  const form = useSchemaForm(typedPhoneSchema, { phone: '' });
  const [phone, setPhone] = useState();
  const lookUp = form.submit((values) => setPhone(values.phone));
  return (
    <Screen title="Look up a number">
      <Body>
        <TextField
          control={form.control}
          name="phone"
          label="Mobile number"
          hint="One that someone has lost, or has newly been given."
          inputMode="tel"
          enterKeyHint="search"
          onSubmitEditing={lookUp}
          suffix={<IconButton icon="search" label="Look up" className="-mr-2" onPress={lookUp} />}
        />
        {Boolean(phone) && <Findings key={phone} phone={phone} />}
      </Body>
    </Screen>
  );
}
