import { shortlistRoutes } from './routes.js';
import { forgetShortlist } from './shortlist.js';

export default { routes: [shortlistRoutes], on: { accountDeleted: forgetShortlist } };
