import { Button, Text, useConfirm } from '../kit';

const WARNING = {
  title: 'Are these really the owner’s details?',
  message:
    'We cannot tell whose account you type. Get the details from the owner in person, and never pay someone who asks for money before a visit.',
  confirmTitle: 'I understand',
};

/** The two ways on when a listing's owner has no payout account. */
export function NoAccountActions({ onTypeDetails }) {
  const confirm = useConfirm();

  return (
    <>
      <Text color="label" className="text-center">
        The owner has not added a payout account.
      </Text>
      <Button
        kind="quiet"
        isSmall
        title="Type their bank details"
        onPress={async () => (await confirm(WARNING)) && onTypeDetails()}
      />
    </>
  );
}
