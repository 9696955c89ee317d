import { useState } from 'react';
import { DELETED_ACCOUNT } from '#domain/accounts/accounts.js';
import { canBeDrafted } from '#domain/agreements/rules.js';
import { PdfViewer } from '../common/documents/PdfViewer';
import { ClaimGate } from '../common/staff/Claimed';
import { useClaim } from '../common/staff/useClaim';
import { Body, BottomBar, Button, EmptyState, Notice, StatusTabs } from '../kit';
import { ReviewDetails } from './ReviewDetails';
import { useFulfilment } from './useFulfilment';

const TABS = { request: 'Request', draft: 'Draft' };

/** Someone else's request, as staff see it. */
export function AgreementReview({ agreement }) {
  const fulfilment = useFulfilment(agreement);
  const { can, isBusy } = fulfilment;
  const [tab, setTab] = useState('request');
  const [readVersion, setReadVersion] = useState();
  const canSend = can('deliver') || can('replace');
  const claim = useClaim(agreement.id, canSend && !agreement.isErased);
  const hasDraft = canSend && canBeDrafted(agreement);

  function showTab(name, { version } = agreement) {
    setTab(name);
    setReadVersion(version);
  }

  async function takeUpAndRead() {
    const taken = await fulfilment.takeUp();
    if (taken) showTab('draft', taken);
  }

  function nextStep() {
    if (!hasDraft) return { title: 'Choose city and use', onPress: fulfilment.correct };
    if (tab === 'draft') {
      const title = can('replace') ? 'Replace with this draft' : 'Deliver this draft';
      return { title, onPress: async () => (await fulfilment.deliverDraft()) && setTab('request') };
    }
    return can('takeUp')
      ? { title: 'Take up and read draft', onPress: takeUpAndRead }
      : { title: 'Read draft', onPress: () => showTab('draft') };
  }

  if (agreement.isErased) {
    return (
      <EmptyState
        icon="user-x"
        title={DELETED_ACCOUNT}
        message="The details of this request were removed with its requester’s account."
      />
    );
  }
  const button = canSend && (
    <ClaimGate claim={claim}>
      <Button {...nextStep()} writes isBusy={isBusy} />
    </ClaimGate>
  );
  return (
    <>
      {hasDraft && <StatusTabs tabs={TABS} value={tab} onChange={(name) => showTab(name)} />}
      {hasDraft && tab === 'draft' ? (
        <>
          <PdfViewer
            key={agreement.version}
            url={`/staff/agreements/${agreement.id}/draft`}
            title="Draft agreement"
          />
          <BottomBar>
            {agreement.version > readVersion && !isBusy && (
              <Notice tone="waiting" title="This request changed while you were reading">
                Check the request and the draft again before you send it.
              </Notice>
            )}
            {button}
          </BottomBar>
        </>
      ) : (
        <Body footer={button}>
          <ReviewDetails agreement={agreement} fulfilment={fulfilment} isHeldUp={claim.isHeldUp} />
        </Body>
      )}
    </>
  );
}
