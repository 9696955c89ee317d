import { suggestionRoutes } from './routes.js';
import { suggestionReactions } from './suggestions.js';

export default { routes: [suggestionRoutes], on: suggestionReactions };
