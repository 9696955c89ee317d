export const accountTitle = ({ name }) => name ?? 'Unnamed account';

export const claimOf = ({ phoneE164, account }) =>
  phoneE164 === account.phoneE164
    ? 'The holder of its number could not prove that it is theirs.'
    : 'Someone asks for it on another number.';
