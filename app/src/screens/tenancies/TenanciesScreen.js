import { View } from 'react-native';
import {
  BottomBar,
  Button,
  CardsSkeleton,
  PagedList,
  Screen,
  StatusTabs,
} from '../../components/kit';
import { linkToProposal } from '../../components/tenancies/Changes';
import { linkToInvitation } from '../../components/tenancies/Invitation';
import { LinkCard } from '../../components/tenancies/LinkCard';
import { RentRoll } from '../../components/tenancies/RentRoll';
import { TenancyCard } from '../../components/tenancies/TenancyCard';
import { useRentAgendaQuery, useTenanciesInfiniteQuery } from '../../redux/api/tenanciesApi';

const TABS = { tenant: 'As tenant', landlord: 'As landlord' };

const PITCHES = {
  tenant:
    'Add the home or shop that you rent, wherever you found it, for reminders and HRA receipts.',
  landlord: 'Add a home or shop that you let, and see what is collected, due and overdue.',
};

export function TenanciesScreen({ navigation, route }) {
  const { invitations = [], proposals = [], counts = {} } = useRentAgendaQuery().data ?? {};
  const usualRole = counts.landlord > counts.tenant ? 'landlord' : 'tenant';
  const role = Object.hasOwn(TABS, route.params?.role) ? route.params.role : usualRole;
  return (
    <Screen title="My tenancies">
      <StatusTabs tabs={TABS} value={role} onChange={(role) => navigation.setParams({ role })} />
      <PagedList
        query={useTenanciesInfiniteQuery(role)}
        skeleton={<CardsSkeleton />}
        empty={{ icon: 'key', title: 'No tenancies yet', message: PITCHES[role] }}
        header={
          <View className="gap-4 px-4 pt-2">
            {invitations.map((invitation) => (
              <LinkCard key={invitation.id} {...linkToInvitation(invitation)} />
            ))}
            {proposals.map((proposal) => (
              <LinkCard key={proposal.id} {...linkToProposal(proposal)} />
            ))}
            {role === 'landlord' && counts.landlord > 0 && <RentRoll />}
          </View>
        }
        renderItem={({ item }) => (
          <TenancyCard
            tenancy={item}
            onPress={() => navigation.navigate('Tenancy', { id: item.id })}
          />
        )}
      />
      <BottomBar>
        <Button
          title="Add tenancy"
          writes
          onPress={() => navigation.navigate('NewTenancy', { role })}
        />
      </BottomBar>
    </Screen>
  );
}
