import { accountRoutes } from './account';
import { agreementsRoutes } from './agreements';
import { bookingsRoutes } from './bookings';
import { detailRoutes } from './detail';
import { enquiriesRoutes } from './enquiries';
import { estimatesRoutes } from './estimates';
import { helpRoutes } from './help';
import { homeRoutes } from './home';
import { inboxRoutes } from './inbox';
import { listingsRoutes } from './listings';
import { loansRoutes } from './loans';
import { paymentsRoutes } from './payments';
import { postingRoutes } from './posting';
import { recoveryRoutes } from './recovery';
import { reportsRoutes } from './reports';
import { savedSearchesRoutes } from './savedSearches';
import { searchRoutes } from './search';
import { shortlistRoutes } from './shortlist';
import { staffRoutes } from './staff';
import { tenanciesRoutes } from './tenancies';
import { waitingChangesRoutes } from './waitingChanges';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} path Its link and web address. Params must be flat strings to survive a reload.
 * @property {'visitor' | 'guest' | 'newcomer' | 'member' | 'staff' | 'anyone'} [audience] Members,
 *   unless said. `guest` opens it to guests as well, and `visitor` to them alone.
 * @property {{ icon: string, Badge?: import('react').ComponentType }} [tab] Makes it one of the tabs.
 */

/** @type {Route[]} Tabs appear in this order. */
const ROUTES = [
  ...homeRoutes,
  ...searchRoutes,
  ...shortlistRoutes,
  ...enquiriesRoutes,
  ...accountRoutes,
  ...waitingChangesRoutes,
  ...inboxRoutes,
  ...detailRoutes,
  ...savedSearchesRoutes,
  ...listingsRoutes,
  ...postingRoutes,
  ...estimatesRoutes,
  ...paymentsRoutes,
  ...agreementsRoutes,
  ...tenanciesRoutes,
  ...bookingsRoutes,
  ...loansRoutes,
  ...helpRoutes,
  ...staffRoutes,
  ...reportsRoutes,
  ...recoveryRoutes,
];

export const TABS = ROUTES.filter((route) => route.tab);
export const PAGES = ROUTES.filter((route) => !route.tab);
