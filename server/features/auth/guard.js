import jwt from '@fastify/jwt';
import { notAllowed, notSignedIn } from '../../plumbing/errors.js';
import { keyedHash } from '../../plumbing/secret.js';
import { noteUse, storeUses } from './last-use.js';
import { sessionUserFinder } from './sessions.js';

const inSeconds = (instant) => Math.floor(instant / 1000);

export const tokenOf = ({ headers }) => /^Bearer (.+)$/i.exec(headers.authorization)?.[1];

export const signToken = (app, { user, session }) =>
  app.jwt.sign({
    sub: user.id,
    sid: session.id,
    role: user.isStaff ? 'staff' : 'user',
    roles: user.roles,
    iat: inSeconds(app.services.clock.now()),
    exp: inSeconds(session.expiresAt),
  });

/** What a token of ours says, whether or not its session has ended. */
export function claimsOf(app, token) {
  try {
    return app.jwt.verify(token);
  } catch {
    throw notSignedIn();
  }
}

/**
 * Closes every route unless its `config.access` says otherwise. A `public` route never asks who calls.
 * One for `guests` takes a caller without a token, who has no `request.user`. /staff/ is for staff,
 * and the role is read from the database, not the token, so that a change acts at once.
 */
export async function requireSignIn(app, services) {
  await app.register(jwt, {
    secret: keyedHash(services.config, 'tokens', ''),
    // This remembers only that a signature is good. The session is looked up every time,
    // and its end is checked there, on our own clock.
    verify: { algorithms: ['HS256'], cache: 2000, ignoreExpiration: true },
  });
  const findSessionUser = sessionUserFinder(services);

  app.decorate('userOfToken', async (token) => {
    const user = await findSessionUser(claimsOf(app, token).sid);
    if (!user) throw notSignedIn();
    noteUse(services, user);
    return user;
  });
  app.addHook('onClose', () =>
    storeUses(services).catch((err) => app.log.error({ err }, 'last uses were not stored')),
  );

  app.addHook('onRequest', async (request) => {
    const { url, config } = request.routeOptions;
    if (request.is404 || config.access === 'public') return;
    if (config.access === 'guests' && !request.headers.authorization) return;
    request.user = await app.userOfToken(tokenOf(request));
    if (url.startsWith('/staff/') && !request.user.isStaff) throw notAllowed();
  });
}
