import { forgetQuickReplies } from './quick-replies.js';
import { quickReplyRoutes } from './routes.js';

export default { routes: [quickReplyRoutes], on: { accountDeleted: forgetQuickReplies } };
