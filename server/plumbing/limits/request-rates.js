import { MINUTE, later } from '#domain/basics/time.js';
import { tryLater } from '../errors.js';
import { addressKey } from './addresses.js';
import { addToCount } from './counters.js';

// Requests a minute on each route, unless its `config.perMinute` says otherwise. Open routes and guests
// count by network address, which a mobile carrier shares among many phones.
const USUAL_RATES = { read: 1200, write: 240, guest: 6000, open: 12_000 };

// A server draws reads from the shared count a twenty-fourth of the limit at a time, so that most
// of them cost no write. A POST that only asks a question says `config.isCountedInBatches`.
const READ_BATCHES = 24;

const isRead = (method) => method === 'GET' || method === 'HEAD';

function kindOfCall({ method, config }, user) {
  if (config.access === 'public') return 'open';
  if (config.access === 'guests' && !user) return 'guest';
  return isRead(method) ? 'read' : 'write';
}

/** How many requests a minute a route allows a user, or an address that has none. */
export const rateOf = (route, user) =>
  route.config.perMinute ?? USUAL_RATES[kindOfCall(route, user)];

/** Limits every route, per user when signed in and per network address otherwise. */
export function limitRequestRates(app, services) {
  const { clock, config } = services;
  const allowances = new Map();

  async function draw(key, rate, amount, now) {
    const until = later(now, MINUTE);
    const { count, expiresAt } = await addToCount(services, key, { until, amount });
    const earlier = allowances.get(key);
    const granted = Math.max(0, Math.min(amount, rate - (count - amount)));
    const left = granted + (earlier?.expiresAt > now ? earlier.left : 0);
    allowances.set(key, { left, expiresAt, isLast: count >= rate });
  }

  // Simultaneous requests wait for one draw, or each would take a batch of its own.
  const draws = new Map();
  function drawOnce(key, ...terms) {
    if (!draws.has(key))
      draws.set(
        key,
        draw(key, ...terms).finally(() => draws.delete(key)),
      );
    return draws.get(key);
  }

  app.addHook('onRequest', async (request) => {
    if (request.is404 || (!request.user && config.isUnlimitedAddress?.(request))) return;
    const route = request.routeOptions;
    const key = `rate:${request.method} ${route.url}:${request.user?.id ?? addressKey(config, request)}`;
    const rate = rateOf(route, request.user);
    const isBatched = isRead(request.method) || route.config.isCountedInBatches;
    for (;;) {
      const now = clock.now();
      const allowance = allowances.get(key);
      if (allowance?.expiresAt > now) {
        if (allowance.left > 0) return void (allowance.left -= 1);
        if (allowance.isLast) {
          throw tryLater('too_many_requests', 'Too many requests', allowance.expiresAt - now);
        }
      }
      await drawOnce(key, rate, isBatched ? Math.ceil(rate / READ_BATCHES) : 1, now);
    }
  });

  const forgetting = setInterval(() => {
    const now = clock.now();
    for (const [key, { expiresAt }] of allowances) if (expiresAt <= now) allowances.delete(key);
  }, MINUTE).unref();
  app.addHook('onClose', async () => clearInterval(forgetting));
}
