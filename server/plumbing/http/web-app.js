import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { opensOnSignIn } from '#domain/open-web/first-visit.js';

const WEB_EXPORT = path.join(import.meta.dirname, '../../../app/dist');

// Files in these folders carry a hash of their content in their names.
const HASHED_FILE = /^(assets|_expo)\//;

const ICON = /^(favicon\.ico|icons\/[\w-]+\.png)$/;
const INSTALLING_FILES = ['manifest.json', 'service-worker.js'];

// A file's tag is made of its size and date, and the next release's file can have the same.
const ALWAYS_WHOLE = { etag: false, lastModified: false };

// The PDF viewer's page carries its own policy, which allows its inlined scripts and no network.
const PDF_VIEWER = /^assets\/.*\/pdf-viewer\.\w+\.html$/;
const PDF_VIEWER_POLICY = "sandbox allow-scripts; frame-ancestors 'self'";

const page = { config: { access: 'public' }, schema: { hide: true } };

/** Serves the app's web export under /app/. Any path that is not a file is one of its screens. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true });

  app.get('/', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', page, (request, reply) => {
    const file = request.params['*'];
    if (PDF_VIEWER.test(file)) {
      reply.header('content-security-policy', PDF_VIEWER_POLICY);
      // A sandboxed page has no origin to cluster by, and Chromium warns when asked to.
      reply.raw.removeHeader('origin-agent-cluster');
    }
    if (HASHED_FILE.test(file)) {
      return reply.sendFile(file, WEB_EXPORT, { maxAge: '1y', immutable: true });
    }
    if (!existsSync(WEB_EXPORT)) return reply.callNotFound();
    if (ICON.test(file)) return reply.sendFile(file, WEB_EXPORT);
    if (INSTALLING_FILES.includes(file)) return reply.sendFile(file, WEB_EXPORT, ALWAYS_WHOLE);
    const html = opensOnSignIn(`/app/${file}`) ? 'sign-in.html' : 'index.html';
    return reply.sendFile(html, WEB_EXPORT, ALWAYS_WHOLE);
  });
}
