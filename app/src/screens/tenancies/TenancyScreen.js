import { DetailSkeleton, QueryView, Screen } from '../../components/kit';
import { Invitation } from '../../components/tenancies/Invitation';
import { TenancyPage } from '../../components/tenancies/TenancyPage';
import { useRentAgendaQuery, useTenancyQuery } from '../../redux/api/tenanciesApi';

/** A tenancy or, for someone who has yet to accept it, only its invitation. */
export function TenancyScreen({ route }) {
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
  return (
    <Screen title="Tenancy">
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
