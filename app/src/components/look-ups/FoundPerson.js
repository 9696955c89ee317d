import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatDay } from '#domain/basics/time.js';
import { STAFF_ITEMS } from '#domain/notices/staff-items.js';
import { PERSON_LISTS } from '#domain/trust/look-ups.js';
import { useFoundItemsInfiniteQuery, useFoundPersonQuery } from '../../redux/api/trustApi';
import { StaffHistory } from '../common/staff/StaffHistory';
import { Card, ContactRow, Fact, Notice, PagedSection, Pill, QueryView, Row, Text } from '../kit';

function PersonList({ lookUpId, list }) {
  const navigation = useNavigation();
  const { title, itemKind, states, none } = PERSON_LISTS[list];
  const query = useFoundItemsInfiniteQuery({ id: lookUpId, list });
  if (query.currentData?.pages[0].items.length === 0) return <Text color="muted">{none}</Text>;
  return (
    <PagedSection title={title} query={query}>
      {({ id, name, status, createdAt }) => (
        <Row
          key={id}
          title={name}
          detail={formatDay(createdAt)}
          trailing={<Pill {...states[status]} />}
          onPress={() => navigation.navigate(STAFF_ITEMS[itemKind].screen, { id })}
        />
      )}
    </PagedSection>
  );
}

const Account = ({ person }) => (
  <Card isOutlined>
    <View className="-my-3">
      <ContactRow
        name={person.name}
        part={person.isStaff ? 'Staff' : 'Customer'}
        phone={person.phoneE164}
      />
    </View>
    <Fact label="City" value={CITY_NAMES[person.cityId]} />
    <Fact label="Joined" value={formatDay(person.createdAt)} />
    <Fact label="Last here" value={person.lastUsedAt && formatDay(person.lastUsedAt)} />
    {person.isSuspended && <Notice tone="bad">This account is suspended.</Notice>}
  </Card>
);

export function FoundPerson({ lookUpId }) {
  return (
    <QueryView query={useFoundPersonQuery(lookUpId)}>
      {(person) => (
        <View className="gap-4">
          <Account person={person} />
          {Object.keys(PERSON_LISTS).map((list) => (
            <PersonList key={list} {...{ lookUpId, list }} />
          ))}
          <StaffHistory itemId={person.id} />
        </View>
      )}
    </QueryView>
  );
}
