import { moveAfterWait } from './number-changes.js';
import { numberRoutes } from './routes.js';

export default { routes: [numberRoutes], afterWait: { number: moveAfterWait } };
