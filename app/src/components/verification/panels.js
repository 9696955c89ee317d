import { PaperPanel } from '../papers/PaperPanel';
import { SuggestionPanel } from '../place-suggestions/SuggestionPanel';

/**
 * What other features add to a listing's review, in order. Each takes `{ listing }`, and is at most a
 * row high, since the page does not scroll on a laptop.
 */
export const PANELS = [PaperPanel, SuggestionPanel];
