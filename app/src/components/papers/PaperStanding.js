import { DAY, formatDay, later } from '#domain/basics/time.js';
import { PAPER_LIFECYCLE, PAPER_LIMITS, PAPER_REFUSALS } from '#domain/trust/papers.js';
import { useWithdrawPaperMutation } from '../../redux/api/trustApi';
import { withToast } from '../../services/toasts';
import { Button, Notice } from '../kit';

const MEANINGS = {
  waiting: ({ createdAt }) =>
    `We aim to check it within ${PAPER_LIMITS.targetHours} hours. It is erased then, or on ${formatDay(later(createdAt, PAPER_LIMITS.keptDays * DAY))} at the latest.`,
  accepted: ({ endedAt }) =>
    `Your listing has earned “Owner’s papers seen”, until its address changes. We erased the file on ${formatDay(endedAt)}.`,
  refused: ({ refusal }) => `${PAPER_REFUSALS[refusal]}. We have erased the file.`,
  lapsed: () => 'Sorry: it was erased before we could check it. Please add it again.',
};

export function PaperStanding({ paper }) {
  const [withdraw, { isLoading }] = useWithdrawPaperMutation();
  const { label, tone } = PAPER_LIFECYCLE.states[paper.status];
  return (
    <>
      <Notice tone={tone} title={label} icon={paper.status === 'waiting' ? 'clock' : undefined}>
        {MEANINGS[paper.status](paper)}
      </Notice>
      {paper.status === 'waiting' && (
        <Button
          kind="quietDanger"
          icon="trash-2"
          title="Withdraw and erase it"
          writes
          isBusy={isLoading}
          onPress={() => withToast(withdraw(paper.listingId), 'Erased')}
        />
      )}
    </>
  );
}
