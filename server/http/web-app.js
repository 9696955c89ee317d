import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const WEB_EXPORT = path.join(import.meta.dirname, '../../app/dist');

// Files in these folders carry a hash of their content in their names.
const HASHED_FILE = /^(assets|_expo)\//;

const page = { config: { access: 'public' }, schema: { hide: true } };

/** Serves the app's web export under /app/. Any path that is not a file is one of its screens. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true });

  app.get('/', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', page, (request, reply) => {
    const file = request.params['*'];
    if (HASHED_FILE.test(file)) {
      return reply.sendFile(file, WEB_EXPORT, { maxAge: '1y', immutable: true });
    }
    if (!existsSync(WEB_EXPORT)) return reply.callNotFound();
    return reply.sendFile(file === 'favicon.ico' ? file : 'index.html', WEB_EXPORT);
  });
}
