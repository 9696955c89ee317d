import { suggestionRoutes } from './routes.js';
import { suggestionReactions } from './suggestions.js';
import { waitingSuggestions } from './waiting.js';

export default {
  routes: [suggestionRoutes],
  on: suggestionReactions,
  waiting: { place_suggestion: waitingSuggestions },
};
