import { randomUUID } from 'node:crypto';
import { staffOnly } from '../../support/permission-rows.js';

const onAnItem = (body) => () => ({ path: `/staff/claims/${randomUUID()}`, body });

export default [
  { route: 'GET /staff/activity', expect: staffOnly() },
  { route: 'GET /staff/listings/neighbours', expect: staffOnly() },
  { route: 'GET /staff/claims', expect: staffOnly() },
  { route: 'PUT /staff/claims/:id', expect: staffOnly(), prepare: onAnItem({ takeOver: false }) },
  { route: 'DELETE /staff/claims/:id', expect: staffOnly(), prepare: onAnItem() },
];
