import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { Body, QueryView, Screen } from '../../components/kit';
import { ReportDecisions } from '../../components/reports/ReportDecisions';
import { ReportedListing, ReportedPerson, ReportedThread } from '../../components/reports/Reported';
import { ReportHeading } from '../../components/reports/ReportHeading';
import { useReportQuery } from '../../redux/api/reportsApi';

export function ReportScreen({ route }) {
  return (
    <Screen title="Report">
      <QueryView query={useReportQuery(route.params.id)}>
        {(report) => (
          <Body footer={<ReportDecisions report={report} />}>
            <ReportHeading report={report} />
            <ReportedPerson standing={report} />
            <ReportedThread report={report} />
            {report.listing && <ReportedListing listing={report.listing} />}
            <StaffHistory itemId={report.id} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
