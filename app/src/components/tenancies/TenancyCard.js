import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { TENANCY_LIFECYCLE, isCalledOff } from '#domain/tenancies/ending.js';
import { ROLES, otherRole } from '#domain/tenancies/parties.js';
import { isOpenEnded } from '#domain/tenancies/schedule.js';
import { Avatar, Card, Pill, Text } from '../kit';

function statusPillOf(tenancy) {
  const { status, isOffer, endAgreedOn } = tenancy;
  const usual = TENANCY_LIFECYCLE.states[status];
  if (isOffer) return { label: 'Renewal offered', tone: 'waiting' };
  if (isCalledOff(tenancy)) return { ...usual, label: 'Called off' };
  if (status === 'on_notice' && endAgreedOn) return { ...usual, label: 'Moving out' };
  return status === 'active' && isOpenEnded(tenancy)
    ? { ...usual, label: 'Month to month' }
    : usual;
}

export function TenancyHeading({ tenancy }) {
  const other = otherRole(tenancy.role);
  return (
    <View className="flex-row gap-3">
      <Avatar icon="key" />
      <View className="flex-1 gap-0.5">
        <Text variant="row" weight="semibold" numberOfLines={3}>
          {tenancy.address}
        </Text>
        <Text color="muted">{`${ROLES[other]}: ${tenancy[`${other}Name`]}`}</Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <Text weight="medium">{`${formatRupees(tenancy.current.rent)} / month`}</Text>
          <Pill {...statusPillOf(tenancy)} />
        </View>
      </View>
    </View>
  );
}

function standingOf({ totals, nextDue, isOffer }) {
  if (isOffer) return 'Nothing is owed until it is accepted';
  if (totals.overdue > 0) return `${formatRupees(totals.overdue)} overdue`;
  if (!nextDue) return 'Nothing left to pay';
  return `${formatRupees(nextDue.left)} due on ${formatDate(nextDue.dueDate)}`;
}

export function TenancyCard({ tenancy, onPress }) {
  return (
    <View className="px-4 pt-4">
      <Card onPress={onPress}>
        <TenancyHeading tenancy={tenancy} />
        <View className="border-t border-line pt-3">
          <Text variant="label" color={tenancy.totals.overdue > 0 ? 'bad' : 'label'}>
            {standingOf(tenancy)}
          </Text>
          {tenancy.role === 'landlord' && tenancy.toConfirm + tenancy.toAnswer > 0 && (
            <Text variant="caption" weight="semibold" color="waiting">
              Waiting for your answer
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}
