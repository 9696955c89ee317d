import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PAPER_REFUSALS } from '#domain/trust/papers.js';
import { useDecideOnPaperMutation } from '../../redux/api/trustApi';
import { withToast } from '../../services/toasts';
import { Claimed } from '../common/staff/Claimed';
import { useNextInQueue } from '../common/staff/useNextInQueue';
import { ActionSheet, Button, ButtonRow } from '../kit';

export function PaperDecision({ paper: { id, listing } }) {
  const navigation = useNavigation();
  const openNext = useNextInQueue('papers');
  const [decideOnPaper, { isLoading }] = useDecideOnPaperMutation();
  const [isRefusing, setIsRefusing] = useState(false);

  async function decide(decision, outcome) {
    if (!(await withToast(decideOnPaper({ id, ...decision }), outcome))) return;
    if (navigation.getState().routes.at(-2)?.name === 'ReviewListing') navigation.goBack();
    else await openNext();
  }

  const refusals = Object.entries(PAPER_REFUSALS).map(([refusal, title]) => ({
    title,
    writes: true,
    onPress: () => decide({ move: 'refuse', refusal }, 'Refused and erased'),
  }));
  return (
    <Claimed itemId={id}>
      <ButtonRow>
        <Button
          kind="quietDanger"
          title="Refuse"
          writes
          disabled={isLoading}
          onPress={() => setIsRefusing(true)}
        />
        <Button
          title="Accept"
          icon="check"
          className="grow"
          writes
          isBusy={isLoading}
          onPress={() =>
            decide({ move: 'accept', listingVersion: listing.version }, 'Accepted and erased')
          }
        />
      </ButtonRow>
      <ActionSheet
        title="Why is it refused?"
        isOpen={isRefusing}
        onClose={() => setIsRefusing(false)}
        actions={refusals}
      />
    </Claimed>
  );
}
