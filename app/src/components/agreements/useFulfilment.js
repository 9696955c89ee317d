import { useNavigation } from '@react-navigation/native';
import { getDocumentAsync } from 'expo-document-picker';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { MAX_PDF_MEGABYTES } from '#domain/agreements/rules.js';
import { canMove } from '#domain/basics/lifecycle.js';
import {
  useDeliverDraftMutation,
  useTakeUpAgreementMutation,
  useTurnDownAgreementMutation,
  useUploadAgreementMutation,
} from '../../redux/api/agreementsApi';
import { showFailure, showSuccess, withToast } from '../../services/toasts';
import { useConfirm } from '../kit';
import { useNextInQueue } from '../shared/staff/useNextInQueue';

const PDF = 'application/pdf';

async function pickPdf() {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  if (!assets) return undefined;
  const [{ uri, name, size }] = assets;
  if (size > MAX_PDF_MEGABYTES * 1024 * 1024) {
    throw new Error(`Choose a file of at most ${MAX_PDF_MEGABYTES} MB`);
  }
  return { uri, name, type: PDF };
}

/** What staff can do with a request. Each action shows its own outcome. */
export function useFulfilment({ id, status, version }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openNext = useNextInQueue('agreements');
  const [takeUp, takingUp] = useTakeUpAgreementMutation();
  const [deliverDraft, delivering] = useDeliverDraftMutation();
  const [upload, uploading] = useUploadAgreementMutation();
  const [turnDown] = useTurnDownAgreementMutation();
  const can = (move) => canMove(AGREEMENT_LIFECYCLE, status, move, 'staff');

  async function finish(delivery) {
    const delivered = await withToast(
      delivery,
      can('replace') ? 'PDF replaced' : 'Agreement delivered',
    );
    if (delivered && can('deliver')) await openNext();
    return delivered;
  }

  return {
    can,
    isBusy: takingUp.isLoading || delivering.isLoading || uploading.isLoading,
    takeUp: () => withToast(takeUp({ id })),
    correct: () => navigation.navigate('CorrectAgreement', { id }),
    deliverDraft: () => finish(deliverDraft({ id, version })),
    async upload() {
      const file = await pickPdf().catch(showFailure);
      if (!file) return;
      const isSure = await confirm({
        title: can('replace') ? 'Replace the delivered PDF?' : 'Deliver this PDF?',
        message: `The requester gets ${file.name} as it is, and is told at once.`,
        confirmTitle: 'Deliver PDF',
      });
      if (isSure) await finish(upload({ id, file }));
    },
    async turnDown({ reason }) {
      await turnDown({ id, reason }).unwrap();
      showSuccess('Request cancelled');
      await openNext();
    },
  };
}
