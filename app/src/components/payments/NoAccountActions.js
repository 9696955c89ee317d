import { useNavigation } from '@react-navigation/native';
import { useOpenEnquiryMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { Button, Text, useConfirm } from '../kit';

const REQUEST =
  'I would like to pay you through Chaabi. Could you add a payout account in your Profile?';

const WARNING = {
  title: 'Are these really the owner’s details?',
  message:
    'We cannot tell whose account you type. Get the details from the owner in person, and never pay someone who asks for money before a visit.',
  confirmTitle: 'I understand',
};

/** The two ways on when a listing's owner has no payout account. */
export function NoAccountActions({ listing, onTypeDetails }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [openEnquiry, { isLoading }] = useOpenEnquiryMutation();

  async function askOwner() {
    const enquiry = await withToast(openEnquiry({ listingId: listing.id }));
    if (enquiry) navigation.navigate('Thread', { id: enquiry.id, draft: REQUEST });
  }

  return (
    <>
      <Text color="label" className="text-center">
        The owner has not added a payout account.
      </Text>
      <Button title="Ask the owner to add one" writes isBusy={isLoading} onPress={askOwner} />
      <Button
        kind="quiet"
        isSmall
        title="Type their bank details"
        onPress={async () => (await confirm(WARNING)) && onTypeDetails()}
      />
    </>
  );
}
