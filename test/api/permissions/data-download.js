import { signedIn } from '../../support/permission-rows.js';

// A new account's code is fresh.
export default [{ route: 'GET /me/export', expect: signedIn(), spendsCaller: true }];
