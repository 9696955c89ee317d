import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { referenceField } from '#domain/agreements/input.js';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { DESK_SHELVES, canBeDrafted } from '#domain/agreements/rules.js';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { useUser } from '../../hooks/useUser';
import { useAgreementQueueInfiniteQuery } from '../../redux/api/agreementsApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, Chips, Field, Input, PagedList, Pill } from '../kit';
import { rentAndTerm } from './AgreementCard';

const EMPTY = {
  waiting: {
    icon: 'check-circle',
    title: 'No agreements to fulfil',
    message: 'New requests appear here, earliest deadline first.',
  },
  delivered: {
    icon: 'file-text',
    title: 'No delivered agreements found',
    message: 'Try another city or reference.',
  },
};

function QueuedAgreement({ agreement }) {
  const navigation = useNavigation();
  const user = useUser();
  const { id, status, pdfUrl } = agreement;
  return (
    <QueueCard
      id={id}
      title={`${agreement.landlordName} and ${agreement.tenantName}`}
      detail={[CITY_NAMES[agreement.cityId], rentAndTerm(agreement)].filter(Boolean).join('\n')}
      since={agreement.deliveredAt ?? agreement.createdAt}
      isOverdue={agreement.overdue}
      isOwn={agreement.userId === user.id}
      onPress={() => navigation.navigate('Agreement', { id })}
    >
      {!pdfUrl && <Pill {...AGREEMENT_LIFECYCLE.states[status]} />}
      {!pdfUrl && !canBeDrafted(agreement) && <Pill label="Needs city and use" />}
      {agreement.isPdfOutdated && <Pill tone="waiting" label="Needs a new PDF" />}
    </QueueCard>
  );
}

export function AgreementQueue({ cityId }) {
  const [shelf, setShelf] = useState('waiting');
  const [typed, setTyped] = useState('');
  const isDelivered = shelf === 'delivered';
  const { data: reference, error } = referenceField.safeParse(typed);
  const query = useAgreementQueueInfiniteQuery({
    cityId,
    shelf,
    ...(isDelivered && { reference }),
  });
  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <Chips
          label="Agreements to show"
          options={DESK_SHELVES}
          value={shelf}
          onChange={setShelf}
        />
        {isDelivered && (
          <Field hint={typed && error?.issues[0].message}>
            <Input
              label="Reference"
              placeholder="Find by reference"
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          </Field>
        )}
      </View>
      <PagedList
        query={query}
        skeleton={<CardsSkeleton />}
        empty={EMPTY[shelf]}
        renderItem={({ item }) => <QueuedAgreement agreement={item} />}
      />
    </>
  );
}
