import { forgetBlocksBy } from './blocks.js';
import { inheritBlocksOfNumber, leaveBlocksWithNumber } from './numbers.js';

async function accountDeleted(services, { user }) {
  await forgetBlocksBy(services, user);
  await leaveBlocksWithNumber(services, user);
}

export default { on: { signedIn: inheritBlocksOfNumber, accountDeleted } };
