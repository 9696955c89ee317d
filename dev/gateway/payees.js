import { MINUTE } from '#domain/basics/time.js';

export const CHECK_TAKES = MINUTE;

/** Account numbers that the local gateway checks first, and then accepts or refuses. */
export const SLOW_ACCOUNTS = { accepted: '111111111111', refused: '222222222222' };

/** The local gateway's payees. It keeps no record: a pending payee's reference holds its fate. */
export function localPayees(clock, checkTakes = CHECK_TAKES) {
  function pending(verdict) {
    const payeeRef = `local_payee_${verdict}_${clock.now().getTime() + checkTakes}`;
    return { status: 'pending', payeeRef };
  }

  return {
    async registerPayee({ accountNo }) {
      if (/^0+$/.test(accountNo)) {
        return { status: 'refused', reason: 'The bank has no account with this number' };
      }
      if (/^1+$/.test(accountNo)) return pending('registered');
      return /^2+$/.test(accountNo) ? pending('refused') : { status: 'registered' };
    },

    async payeeStatus(payeeId, { payeeRef }) {
      const [status, decidedAt] = payeeRef.split('_').slice(2);
      if (clock.now() < Number(decidedAt)) return { status: 'pending' };
      const reason = status === 'refused' ? 'The name does not match the account' : undefined;
      return { status, reason };
    },
  };
}
