import { formatDay } from '#domain/basics/time.js';
import { describeAccount } from '#domain/payments/payees.js';
import { Notice } from '../kit';

export const changedAccountQuestion = (account) => ({
  title: 'Is this the owner’s account?',
  message: `Your money will go to ${account.name}, ${describeAccount(account)}. Go on only if the owner has told you that it is theirs.`,
  confirmTitle: 'Yes, I have checked',
  cancelTitle: 'Not yet',
});

export const ChangedAccountWarning = ({ account }) => (
  <Notice tone="waiting" title={`This account is new since ${formatDay(account.changedAt)}`}>
    Check it with the owner before you pay, in person if you can. A message could come from someone
    who has taken their number.
  </Notice>
);
