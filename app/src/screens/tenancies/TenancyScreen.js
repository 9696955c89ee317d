import { DetailSkeleton, EmptyState, QueryView, Screen } from '../../components/kit';
import { shownData } from '../../components/kit/QueryView';
import { BookMenu } from '../../components/tenancies/BookMenu';
import { Invitation } from '../../components/tenancies/Invitation';
import { TenancyPage } from '../../components/tenancies/TenancyPage';
import { useRentAgendaQuery, useTenancyQuery } from '../../redux/api/tenanciesApi';

const NOT_SHARED = {
  icon: 'key',
  title: 'You no longer have this rent book',
  message:
    'Its invitation was declined, withdrawn or left too long, or it has been deleted or is no longer shared with you.',
};

/** A tenancy or, for someone who has yet to accept it, only its invitation. */
export function TenancyScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useTenancyQuery(id);
  const isClosedToUs = query.error?.status === 404;
  const agenda = useRentAgendaQuery(undefined, { skip: !isClosedToUs });
  const invitation = isClosedToUs && agenda.data?.invitations.find((open) => open.id === id);

  if (invitation) {
    return (
      <Screen title="Invitation">
        <Invitation invitation={invitation} />
      </Screen>
    );
  }
  if (isClosedToUs && agenda.isSuccess && !agenda.isFetching) {
    const action = { title: 'Open tenancies', onPress: () => navigation.popTo('Tenancies') };
    return (
      <Screen title="Tenancy">
        <EmptyState {...NOT_SHARED} action={action} />
      </Screen>
    );
  }
  const shown = shownData(query);
  return (
    <Screen title="Tenancy" actions={shown && !shown.isOffer && <BookMenu tenancy={shown} />}>
      {agenda.isFetching ? (
        <DetailSkeleton />
      ) : (
        <QueryView query={query}>
          {(tenancy) => <TenancyPage key={id} tenancy={tenancy} />}
        </QueryView>
      )}
    </Screen>
  );
}
