import { eraseNotesAbout } from './actions.js';
import { queueRoutes } from './queues.js';

export default { routes: [queueRoutes], on: { accountDeleted: eraseNotesAbout } };
