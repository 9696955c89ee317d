// Which screens open, for a link and after signing in or out. They are always the app's own routes,
// as the navigator read or held them: no address to return to is ever passed along.
import { selectErrand, selectGuestCityId, selectRoutesLeft } from '../redux/slices/guestSlice';
import { selectHadLapsed } from '../redux/slices/sessionSlice';
import { needsAccount } from './audiences';
import { PAGES } from './routes';

const pageAtTop = (routes) => PAGES.find(({ name }) => name === routes.at(-1).name);

/** Whether a link asks for nothing but the app. */
function isFrontDoor(routes) {
  const { name, state } = routes.at(-1);
  return ['Home', 'SignIn', 'Welcome'].includes(state?.routes.at(-1).name ?? name);
}

/** Whether a link has to wait while a newcomer gives their name. */
export const isWorthKeeping = (routes) =>
  !isFrontDoor(routes) && pageAtTop(routes)?.audience !== 'anyone';

/** A link's routes, for someone with no account. */
export function routesForGuest(routes, state) {
  const top = routes.at(-1);
  const errand = selectErrand(state);
  const isBackAtSignIn = errand && top.name === 'SignIn' && top.params?.to === errand.kind;
  if (isBackAtSignIn) return [...selectRoutesLeft(state), top];
  if (selectGuestCityId(state)) return routes;
  if (isFrontDoor(routes)) return [{ name: 'SignIn' }];
  const page = pageAtTop(routes);
  return page && needsAccount(page) ? [top] : routes;
}

/**
 * What opens once someone has signed in, given their name or signed out. The page on which one
 * person signed out is not for the next. Nothing, if the link that opened the app still stands.
 */
export function routesAfterChange(standing, state) {
  if (standing === 'guest') return selectHadLapsed(state) ? undefined : [{ name: 'SignIn' }];
  if (standing === 'newcomer') return [{ name: 'Welcome' }];
  const routes = selectRoutesLeft(state);
  return routes[0]?.name === 'Tabs' ? routes : [{ name: 'Tabs' }, ...routes];
}
