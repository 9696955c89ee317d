import { publish } from './publish.js';
import { liveRoutes } from './routes.js';

const closeSockets = (services, { userId, sessionIds }) =>
  publish(
    services,
    sessionIds.map((sessionId) => ({ userId, type: 'session_ended', sessionId })),
  );

export default { routes: [liveRoutes], on: { sessionsEnded: closeSockets } };
