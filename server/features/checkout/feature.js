import { forgetClosedAttempts } from './keys.js';
import { payRoutes } from './routes.js';

export default { routes: [payRoutes], on: { accountDeleted: forgetClosedAttempts } };
