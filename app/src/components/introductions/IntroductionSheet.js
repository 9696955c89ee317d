import {
  useDeleteIntroductionMutation,
  useIntroductionQuery,
  useSaveIntroductionMutation,
  useSendIntroductionMutation,
} from '../../redux/api/introductionsApi';
import { showSuccess, withToast } from '../../services/toasts';
import { Button, FormSkeleton, QueryView, Sheet, Text, useConfirm } from '../kit';
import { IntroductionForm } from './IntroductionForm';

function DeleteButton({ onDeleted }) {
  const confirm = useConfirm();
  const [deleteIntroduction, { isLoading }] = useDeleteIntroductionMutation();

  async function deleteIfSure() {
    const isSure = await confirm({
      title: 'Delete your introduction?',
      message: 'It is also withdrawn from every enquiry that you have sent, with your number.',
      confirmTitle: 'Yes, delete it',
      isDestructive: true,
    });
    if (isSure && (await withToast(deleteIntroduction(), 'Introduction deleted'))) onDeleted();
  }

  return (
    <Button
      kind="quietDanger"
      title="Delete introduction"
      writes
      isBusy={isLoading}
      onPress={deleteIfSure}
    />
  );
}

function Editor({ enquiry, onDone, onSent }) {
  const query = useIntroductionQuery();
  const [saveIntroduction] = useSaveIntroductionMutation();
  const [sendIntroduction] = useSendIntroductionMutation();

  async function save({ isAutomatic, ...introduction }) {
    await saveIntroduction({ ...introduction, isAutomatic }).unwrap();
    if (enquiry) {
      const sent = await sendIntroduction({ enquiryId: enquiry.id, ...introduction }).unwrap();
      onSent?.(sent);
    }
    showSuccess(enquiry ? 'Introduction sent' : 'Introduction saved');
    onDone();
  }

  return (
    <QueryView query={query} skeleton={<FormSkeleton />}>
      {({ introduction: saved }) => (
        <>
          <Text color="muted">
            Only owners whom you contact see this. Leave out whatever you like.
          </Text>
          <IntroductionForm
            // A form that started from an old copy must not save it over a newer one.
            key={JSON.stringify(saved)}
            start={saved ?? { ...enquiry?.introduction, sharesPhone: enquiry?.sharesPhone }}
            submitTitle={enquiry ? 'Send introduction' : 'Save introduction'}
            onSubmit={save}
          />
          {saved && !enquiry && <DeleteButton onDeleted={onDone} />}
        </>
      )}
    </QueryView>
  );
}

/** Edits the saved introduction. Given an `enquiry`, it also sends it there and calls `onSent`. */
export function IntroductionSheet({ isOpen, onClose, ...props }) {
  return (
    <Sheet title="Your introduction" isOpen={isOpen} onClose={onClose}>
      <Editor {...props} onDone={onClose} />
    </Sheet>
  );
}
