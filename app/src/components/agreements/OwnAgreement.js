import { useNavigation } from '@react-navigation/native';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { canMove } from '#domain/basics/lifecycle.js';
import { useCancelAgreementMutation } from '../../redux/api/agreementsApi';
import { withToast } from '../../services/toasts';
import { SharePdfButton } from '../common/documents/SharePdfButton';
import { GetHelp } from '../common/GetHelp';
import { Body, Button, Notice, useConfirm } from '../kit';
import { AgreementProgress } from './AgreementProgress';
import { AgreementDetails, AgreementHeading } from './AgreementSummary';
import { deliveredPdf } from './deliveredPdf';
import { NextSteps } from './NextSteps';
import { StartTenancy } from './StartTenancy';

const CANCEL_QUESTION = {
  title: 'Cancel this request?',
  message: 'We will stop preparing the agreement. You can request another at any time.',
  confirmTitle: 'Yes, cancel it',
  cancelTitle: 'Keep request',
  isDestructive: true,
};

const CORRECTION = { title: 'Ask for a correction', detail: 'Or for any other help with it' };

function CancelButton({ agreement: { id, version } }) {
  const confirm = useConfirm();
  const [cancel, { isLoading }] = useCancelAgreementMutation();
  async function askThenCancel() {
    if (await confirm(CANCEL_QUESTION))
      await withToast(cancel({ id, version }), 'Your request is cancelled');
  }
  return (
    <Button
      kind="quietDanger"
      title="Cancel request"
      writes
      isBusy={isLoading}
      onPress={askThenCancel}
    />
  );
}

/** A request as its requester sees it. */
export function OwnAgreement({ agreement }) {
  const navigation = useNavigation();
  const { status, pdfUrl, isPdfOutdated } = agreement;
  const canBeCorrected = canMove(AGREEMENT_LIFECYCLE, status, 'correct', 'staff');
  const view = () => navigation.navigate('Document', deliveredPdf(agreement));
  return (
    <Body footer={pdfUrl && <Button title="View agreement" icon="file-text" onPress={view} />}>
      <AgreementHeading agreement={agreement} />
      {isPdfOutdated && (
        <Notice tone="waiting" title="A corrected PDF is on its way">
          The details below have changed. Wait for the new PDF before you sign.
        </Notice>
      )}
      {pdfUrl ? <NextSteps agreement={agreement} /> : <AgreementProgress agreement={agreement} />}
      {pdfUrl && <SharePdfButton {...deliveredPdf(agreement)} hasTitle />}
      {pdfUrl && <StartTenancy agreement={agreement} />}
      <AgreementDetails agreement={agreement} />
      <GetHelp about="agreement" id={agreement.id} {...(canBeCorrected && CORRECTION)} />
      {canMove(AGREEMENT_LIFECYCLE, status, 'cancel', 'requester') && (
        <CancelButton agreement={agreement} />
      )}
    </Body>
  );
}
