import { activityRoutes, eraseNotesAbout } from './activity.js';
import { queueRoutes } from './queues.js';

export default { routes: [queueRoutes, activityRoutes], on: { accountDeleted: eraseNotesAbout } };
