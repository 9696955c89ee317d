import { forgetBlocksBy } from './blocks.js';
import { leaveBlocksWithNumber } from './numbers.js';

async function accountDeleted(services, { user }) {
  await forgetBlocksBy(services, user);
  await leaveBlocksWithNumber(services, user);
}

export default { on: { accountDeleted } };
