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
import { useNextInQueue } from '../common/staff/useNextInQueue';
import { useConfirm } from '../kit';

const PDF = 'application/pdf';

const DRAFT_QUESTIONS = {
  deliver: {
    title: 'Deliver this draft?',
    message: 'The requester is told at once that it is ready to sign.',
    confirmTitle: 'Yes, deliver it',
  },
  replace: {
    title: 'Replace the delivered PDF?',
    message:
      'The requester gets this draft. Their earlier PDF is deleted, even if it was uploaded.',
    confirmTitle: 'Yes, replace it',
    isDestructive: true,
  },
};

const questionsAbout = ({ name }) => ({
  deliver: {
    title: 'Deliver this PDF?',
    message: `The requester gets ${name} as it is, and is told at once.`,
    confirmTitle: 'Deliver PDF',
  },
  replace: {
    ...DRAFT_QUESTIONS.replace,
    message: `The requester gets ${name} as it is. Their earlier PDF is deleted.`,
    confirmTitle: 'Deliver PDF',
  },
});

async function pickPdf() {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  if (!assets) return undefined;
  const [{ uri, name, size }] = assets;
  if (size > MAX_PDF_MEGABYTES * 1024 * 1024) {
    throw new Error(`Choose a file of at most ${MAX_PDF_MEGABYTES} MB`);
  }
  return { uri, name, type: PDF };
}

/** What staff can do with a request. Each action names the version on which it was begun. */
export function useFulfilment({ id, status, version }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openNext = useNextInQueue('agreements');
  const [takeUp, takingUp] = useTakeUpAgreementMutation();
  const [deliverDraft, delivering] = useDeliverDraftMutation();
  const [upload, uploading] = useUploadAgreementMutation();
  const [turnDown] = useTurnDownAgreementMutation();
  const can = (move) => canMove(AGREEMENT_LIFECYCLE, status, move, 'staff');

  async function askThenSend(questions, send) {
    if (!(await confirm(can('replace') ? questions.replace : questions.deliver))) return undefined;
    const delivered = await withToast(
      send(),
      can('replace') ? 'PDF replaced' : 'Agreement delivered',
    );
    if (delivered && can('deliver')) await openNext();
    return delivered;
  }

  return {
    can,
    isBusy: takingUp.isLoading || delivering.isLoading || uploading.isLoading,
    takeUp: () => withToast(takeUp({ id, version })),
    correct: () => navigation.navigate('CorrectAgreement', { id }),
    deliverDraft: () => askThenSend(DRAFT_QUESTIONS, () => deliverDraft({ id, version })),
    async upload() {
      const file = await pickPdf().catch(showFailure);
      if (file) await askThenSend(questionsAbout(file), () => upload({ id, version, file }));
    },
    async turnDown(decision) {
      await turnDown({ id, ...decision }).unwrap();
      showSuccess('Request cancelled');
      await openNext();
    },
  };
}
