import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { Body, Notice, PagedSection, QueryView, Screen } from '../../components/kit';
import { Penalties } from '../../components/reports/Penalties';
import { ReportedListing, ReportedPerson } from '../../components/reports/Reported';
import { ReportRow } from '../../components/reports/ReportRow';
import { useUser } from '../../hooks/useUser';
import { useAllReportsInfiniteQuery, useListingStandingQuery } from '../../redux/api/reportsApi';

function Decisions({ standing }) {
  const { userId, listing } = standing;
  if (useUser().id === userId) {
    return <Notice tone="info">This listing is yours, so a colleague must handle it.</Notice>;
  }
  return <Penalties item={{ kind: 'listings', id: listing.id }} standing={standing} />;
}

export function ListingStandingScreen({ route }) {
  const { id } = route.params;
  const reports = useAllReportsInfiniteQuery({ listingId: id });
  return (
    <Screen title="Reports and penalties">
      <QueryView query={useListingStandingQuery(id)}>
        {(standing) => (
          <Body footer={<Decisions standing={standing} />}>
            <ReportedPerson standing={standing} />
            <ReportedListing listing={standing.listing} />
            <PagedSection title="Its reports" query={reports}>
              {(report) => <ReportRow key={report.id} report={report} />}
            </PagedSection>
            <StaffHistory itemId={id} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
