import { profileChangesSchema } from '#domain/accounts.js';
import { updateUser, userShape } from './users.js';

export function profileRoutes(app, services) {
  const response = { 200: userShape };

  app.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ user }) => user);

  app.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: profileChangesSchema, response } },
    ({ user, body }) => updateUser(services, user.id, body),
  );
}
