import { HOUR } from '#domain/basics/time.js';
import { dropOldKeys, forgetKeysOfAccount } from './keys.js';

export default {
  sweeps: [{ name: 'drop old request keys', everyMs: HOUR, run: dropOldKeys }],
  on: { accountDeleted: forgetKeysOfAccount },
};
