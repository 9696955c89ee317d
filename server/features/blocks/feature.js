import { forgetBlocksBy } from './blocks.js';
import { inheritBlocksOfNumber, leaveBlocksWithNumber } from './numbers.js';

async function accountDeleted(services, { user }) {
  await forgetBlocksBy(services, user);
  await leaveBlocksWithNumber(services, user);
}

async function numberChanged(services, { user, formerPhone }) {
  await leaveBlocksWithNumber(services, { ...user, phoneE164: formerPhone });
  await inheritBlocksOfNumber(services, { user });
}

export default { on: { signedIn: inheritBlocksOfNumber, accountDeleted, numberChanged } };
