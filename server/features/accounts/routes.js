import { profileChangesSchema } from '#domain/accounts/accounts.js';
import { emptyShape } from '../../plumbing/http/shapes.js';
import { deleteAccount } from './deletion.js';
import { requireFreshCode } from './fresh-code.js';
import { tryErasingNotedFiles } from './noted-files.js';
import { updateUser, userShape, withTypedName } from './users.js';
import { refuseSoonAfterWeakProof } from './weak-proof.js';

export function profileRoutes(app, services) {
  const response = { 200: userShape };

  app.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ user }) =>
    withTypedName(user),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: profileChangesSchema, response } },
    async ({ user, body }) => withTypedName(await updateUser(services, user.id, body)),
  );

  app.delete(
    '/me',
    {
      schema: { summary: 'Delete the account. Needs a fresh code.', response: { 200: emptyShape } },
    },
    async ({ user }) => {
      refuseSoonAfterWeakProof(services, user);
      requireFreshCode(services, user);
      await deleteAccount(services, user);
      await tryErasingNotedFiles(services);
      return {};
    },
  );
}
