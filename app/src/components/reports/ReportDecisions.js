import { REPORT_STATES, isPartyTo } from '#domain/reports/rules.js';
import { useUser } from '../../hooks/useUser';
import { useDismissReportMutation } from '../../redux/api/reportsApi';
import { withToast } from '../../services/toasts';
import { Claimed } from '../common/staff/Claimed';
import { useNextInQueue } from '../common/staff/useNextInQueue';
import { Button, Notice } from '../kit';
import { Penalties } from './Penalties';

export function ReportDecisions({ report }) {
  const { id, status, reason } = report;
  const user = useUser();
  const openNext = useNextInQueue('reports', (next) => !isPartyTo(next, user));
  const [dismissReport, { isLoading }] = useDismissReportMutation();
  const isOpen = status === 'open';

  async function dismiss() {
    if (await withToast(dismissReport(id), REPORT_STATES.dismissed.label)) await openNext();
  }

  if (isPartyTo(report, user)) {
    return <Notice tone="info">This report involves you, so a colleague must handle it.</Notice>;
  }
  return (
    <Claimed itemId={id} isOpen={isOpen}>
      <Penalties
        item={{ kind: 'reports', id }}
        standing={{ ...report, isReportedAsScam: report.isReportedAsScam || reason === 'scam' }}
        onDone={isOpen ? openNext : undefined}
      >
        {isOpen && (
          <Button
            kind="quiet"
            title="Dismiss"
            label="Dismiss report"
            className="grow"
            writes
            disabled={isLoading}
            onPress={dismiss}
          />
        )}
      </Penalties>
    </Claimed>
  );
}
