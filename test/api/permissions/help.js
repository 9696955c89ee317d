import { guestsToo, ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const MESSAGE = { text: 'My rent shows as paid twice' };

const ask = ({ owner }) => owner.post('/help', MESSAGE);
const onRequest = rowsAbout(ask);
const onClosedRequest = rowsAbout(async (cast) =>
  cast.owner.post(`/help/${(await ask(cast)).id}/close`),
);

// A guest may call, but finds nothing without a key.
const writerOnly = { ...ownerOnly(), guest: 404 };

export default [
  { route: 'POST /help', expect: guestsToo(201), prepare: () => ({ body: MESSAGE }) },
  { route: 'GET /help', expect: signedIn() },
  onRequest('GET /help/:id', writerOnly),
  onRequest('POST /help/:id/messages', writerOnly, MESSAGE),
  onRequest('POST /help/:id/close', writerOnly),
  { route: 'GET /staff/help', expect: staffOnly() },
  onRequest('GET /staff/help/:id', staffOnly()),
  onRequest('POST /staff/help/:id/answer', staffOnly(), { text: 'We are looking into it' }),
  onRequest('POST /staff/help/:id/close', staffOnly(), {}),
  onClosedRequest('POST /staff/help/:id/reopen', staffOnly(), {}),
];
