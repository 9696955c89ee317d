import { AgreementCard } from '../../components/agreements/AgreementCard';
import { BottomBar, Button, CardsSkeleton, PagedList, Screen } from '../../components/kit';
import { useAgreementsInfiniteQuery } from '../../redux/api/agreementsApi';

const EMPTY = {
  icon: 'file-text',
  title: 'No agreements yet',
  message: 'Tell us the terms, and we will prepare your rental or lease agreement within a day.',
};

export function AgreementsScreen({ navigation }) {
  return (
    <Screen title="Agreements">
      <PagedList
        query={useAgreementsInfiniteQuery()}
        skeleton={<CardsSkeleton />}
        empty={EMPTY}
        renderItem={({ item }) => (
          <AgreementCard
            agreement={item}
            onPress={() => navigation.navigate('Agreement', { id: item.id })}
          />
        )}
      />
      <BottomBar>
        <Button
          title="Request agreement"
          writes
          onPress={() => navigation.navigate('RequestAgreement')}
        />
      </BottomBar>
    </Screen>
  );
}
