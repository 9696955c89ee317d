import { useState } from 'react';
import { REPORT_STATES, isPartyTo } from '#domain/reports/rules.js';
import { useUser } from '../../hooks/useUser';
import { useDecideOnReportMutation } from '../../redux/api/reportsApi';
import { showFailure, showSuccess } from '../../services/toasts';
import { ReasonSheet, Button, ButtonRow, Notice } from '../kit';
import { useNextInQueue } from '../shared/staff/useNextInQueue';

const PENALTIES = {
  'take-down': {
    title: 'Take this listing down',
    message: 'The owner sees your reason. The listing can return only through verification.',
    suggestions: [
      'It is no longer available',
      'It was posted by a broker',
      'The details are false',
    ],
    confirmTitle: 'Take listing down',
  },
  suspend: {
    title: 'Suspend this account',
    message:
      'They are signed out, and their listings and enquiries close. Only staff see your reason.',
    suggestions: ['Works as a broker', 'Asks for money before a visit', 'Abuses other people'],
    confirmTitle: 'Suspend account',
  },
};

export function ReportDecisions({ report }) {
  const { id, listing, isSuspended } = report;
  const user = useUser();
  const openNext = useNextInQueue('reports', (next) => !isPartyTo(next, user));
  const [decideOnReport, { isLoading }] = useDecideOnReportMutation();
  const [penalty, setPenalty] = useState(null);
  const canTakeDown = listing && !listing.deletedAt && listing.closedReason !== 'taken_down';
  const control = { writes: true, disabled: isLoading };

  async function decide(move, data) {
    const { status } = await decideOnReport({ id, move, data }).unwrap();
    setPenalty(null);
    showSuccess(REPORT_STATES[status].label);
    await openNext();
  }

  if (report.status !== 'open') return <Notice>This report has been decided.</Notice>;
  if (isPartyTo(report, user)) {
    return <Notice tone="info">This report involves you, so a colleague must handle it.</Notice>;
  }
  return (
    <>
      {canTakeDown && (
        <Button
          {...control}
          kind="danger"
          title="Take down"
          onPress={() => setPenalty('take-down')}
        />
      )}
      <ButtonRow>
        {!isSuspended && (
          <Button
            {...control}
            kind="quietDanger"
            title="Suspend"
            className="grow"
            onPress={() => setPenalty('suspend')}
          />
        )}
        <Button
          {...control}
          kind="quiet"
          title="Dismiss"
          label="Dismiss report"
          className="grow"
          onPress={() => decide('dismiss').catch(showFailure)}
        />
      </ButtonRow>
      {Object.entries(PENALTIES).map(([move, wording]) => (
        <ReasonSheet
          key={move}
          {...wording}
          isOpen={penalty === move}
          onClose={() => setPenalty(null)}
          onSubmit={(data) => decide(move, data)}
        />
      ))}
    </>
  );
}
