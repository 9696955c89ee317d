import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { cityById } from '#domain/basics/cities.js';
import { formatDay } from '#domain/basics/time.js';
import { STANDINGS, mayBeInWrongHands } from '#domain/recovery/rules.js';
import { Avatar, Card, Fact, Pill, Row } from '../kit';
import { accountTitle } from './wording';

export function AccountCard({ account, children }) {
  const { name, cityId, standing, createdAt, lastUsedAt } = account;
  return (
    <Card isOutlined>
      <View className="-my-3">
        <Row
          leading={<Avatar name={name} />}
          title={accountTitle(account)}
          detail={cityById(cityId)?.name}
        />
      </View>
      <View className="flex-row">
        <Pill {...STANDINGS[standing]} />
      </View>
      {mayBeInWrongHands(account) && (
        <Fact label="Number now" value={formatPhone(account.phoneE164)} />
      )}
      <Fact label="Joined" value={formatDay(createdAt)} />
      <Fact label="Last used" value={lastUsedAt && formatDay(lastUsedAt)} />
      {children}
    </Card>
  );
}
