import { View } from 'react-native';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { agreementTitle } from '#domain/agreements/rules.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDay, formatInstant } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { Avatar, Card, Pill, Text } from '../kit';

const BEING_CORRECTED = { label: 'Being corrected', tone: 'waiting' };

export const rentAndTerm = ({ rent, termMonths }) =>
  `${formatRupees(rent)} / month · ${countOf(termMonths, 'month')}`;

export function AgreementCard({ agreement, onPress }) {
  const { address, status, use, dueAt } = agreement;
  const state = agreement.isPdfOutdated ? BEING_CORRECTED : AGREEMENT_LIFECYCLE.states[status];
  const endedAt = agreement.deliveredAt ?? agreement.cancelledAt;
  return (
    <View className="px-4 pt-4">
      <Card onPress={onPress}>
        <View className="flex-row gap-3">
          <Avatar icon={use === 'commercial' ? 'briefcase' : 'home'} />
          <View className="flex-1 gap-0.5">
            <Text variant="row" weight="semibold">
              {agreementTitle(agreement)}
            </Text>
            <Text color="muted" numberOfLines={2}>
              {address}
            </Text>
            <Text weight="medium">{rentAndTerm(agreement)}</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
          <Pill {...state} />
          <Text variant="caption" color="muted">
            {endedAt ? formatDay(endedAt) : `Due ${formatInstant(dueAt)}`}
          </Text>
        </View>
      </Card>
    </View>
  );
}
