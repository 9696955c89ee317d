import { staffOnly } from '../../support/permission-rows.js';

export default [{ route: 'GET /staff/activity', expect: staffOnly() }];
