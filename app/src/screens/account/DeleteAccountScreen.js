import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useWithFreshCode } from '../../components/common/codes/FreshCode';
import {
  Body,
  Button,
  Icon,
  Notice,
  Screen,
  Section,
  Text,
  useConfirm,
} from '../../components/kit';
import { deleteAccount } from '../../redux/session';
import { withToast } from '../../services/toasts';

const WHAT_GOES = [
  'Your name, number, email and saved addresses',
  'Your devices, and our notes of your recent changes and unfinished payment attempts',
  'Drafts, shortlist, saved searches, estimates and your inbox',
  'Saved payees, your payout account, your UPI ID and any cashback that you have not spent',
  'Your agreements with their PDFs, and loan requests',
  'Your conversations with our team in Help',
  'Your listings and enquiries close, and open bookings are cancelled',
];

const WHAT_STAYS = [
  'The amount, fee, date, category and reference of each payment, for 8 years, with no link to your account',
  'The other person’s copy of a conversation, with whatever you wrote in it',
  'A rent book that you shared, with the names, address and rent payments in it',
  'The title, facts, rough pin and cover photo of a listing that was public, without its address',
  'Any report that you made, without your name or note',
  'A report that accuses you of a scam, brokering or abuse, which our team will still decide',
  'A suspension, other people’s blocks and today’s limits, should this number sign up again',
];

function Points({ title, icon, color, points }) {
  return (
    <Section title={title}>
      {points.map((point) => (
        <View key={point} className="flex-row gap-3">
          <Icon name={icon} color={color} />
          <Text color="label" className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </Section>
  );
}

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const withFreshCode = useWithFreshCode();
  const [isDeleting, setIsDeleting] = useState(false);

  async function askAndDelete() {
    const isSure = await confirm({
      title: 'Delete your account for good?',
      message: 'We cannot bring it back.',
      confirmTitle: 'Yes, delete it',
      cancelTitle: 'Keep my account',
      isDestructive: true,
    });
    if (!isSure) return;
    setIsDeleting(true);
    await withToast(
      withFreshCode(() => dispatch(deleteAccount())),
      'Your account is deleted',
    );
    setIsDeleting(false);
  }

  return (
    <Screen title="Delete account">
      <Body
        footer={
          <Button
            kind="danger"
            title="Delete my account"
            writes
            isBusy={isDeleting}
            onPress={askAndDelete}
          />
        }
      >
        <Notice tone="bad" title="This cannot be undone">
          You will be signed out on every device. First download your data, and save any agreement
          or receipt that you need.
        </Notice>
        <Points title="What goes" icon="trash-2" color="bad" points={WHAT_GOES} />
        <Points title="What stays" icon="archive" color="muted" points={WHAT_STAYS} />
      </Body>
    </Screen>
  );
}
