import { notesAboutOwner } from './actions.js';
import { queueRoutes } from './queues.js';

export default { routes: [queueRoutes], belongings: [notesAboutOwner] };
