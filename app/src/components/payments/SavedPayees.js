import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { canBePaid } from '#domain/payments/payee-checks.js';
import { describeAccount } from '#domain/payments/payees.js';
import { itemsOf } from '../../redux/api/api';
import { usePayeesInfiniteQuery, useRemovePayeeMutation } from '../../redux/api/payeesApi';
import { withToast } from '../../services/toasts';
import { Button, IconButton, PendingPart, Section, Text, useConfirm, useIsTextLarge } from '../kit';
import { PayeeStatus } from './PayeeCheck';

function SavedPayee({ payee }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [removePayee] = useRemovePayeeMutation();
  const isTextLarge = useIsTextLarge();
  const purpose = [PAYMENT_CATEGORIES[payee.category], payee.accountNo && payee.reference];

  async function remove() {
    const isMeant = await confirm({
      title: 'Remove this payee?',
      message: `Your receipts stay. To pay ${payee.name} again, you will type their details afresh.`,
      confirmTitle: 'Yes, remove',
      isDestructive: true,
    });
    if (isMeant) await withToast(removePayee(payee.id), 'Payee removed');
  }

  return (
    <View className="flex-row flex-wrap items-center gap-1 border-b border-line py-3">
      <View className={`gap-0.5 pr-2 ${isTextLarge ? 'w-full' : 'flex-1'}`}>
        <Text variant="row" numberOfLines={2}>
          {payee.name}
        </Text>
        <Text variant="caption" color="muted">
          {purpose.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color="muted">
          {describeAccount(payee)}
        </Text>
        <PayeeStatus payee={payee} />
        {payee.refusal && (
          <Text variant="caption" color="bad">
            {payee.refusal}
          </Text>
        )}
      </View>
      {canBePaid(payee) && (
        <Button
          kind="secondary"
          isSmall
          writes
          title="Pay again"
          label={`Pay again, ${payee.name}`}
          onPress={() => navigation.push('Pay', { payeeId: payee.id })}
        />
      )}
      <IconButton
        icon="x"
        color="muted"
        writes
        label={`Remove ${payee.name}`}
        className="-mr-2"
        onPress={remove}
      />
    </View>
  );
}

export function SavedPayees() {
  const query = usePayeesInfiniteQuery();
  const payees = itemsOf(query.data);
  return (
    <Section title="Saved payees">
      <View>
        {!query.data && <PendingPart name="These" query={query} />}
        {query.data && payees.length === 0 && (
          <Text color="muted">Whoever you pay is saved here for next time.</Text>
        )}
        {payees.map((payee) => (
          <SavedPayee key={payee.id} payee={payee} />
        ))}
        {query.hasNextPage && (
          <Button
            kind="quiet"
            title="Show more"
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </Section>
  );
}
