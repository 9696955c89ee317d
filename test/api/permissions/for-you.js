import { signedIn } from '../../support/permission-rows.js';

export default [{ route: 'GET /for-you', expect: signedIn() }];
