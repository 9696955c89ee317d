// A phone opens a link in the app only if the link's host vouches for that app in these files.
import * as z from 'zod';
import { listingPath } from '#domain/open-web/paths.js';

// The app's own screens, and shared listings. A bank's page and the gateway's return address must
// stay in the browser.
const OPENED_IN_APP = ['/app/*', listingPath('*')].map((path) => ({ '/': path }));

const texts = z.array(z.string());

const appleFile = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: texts, components: z.array(z.object({ '/': z.string() })) }),
    ),
  }),
});

const androidFile = z.array(
  z.object({
    relation: texts,
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: texts,
    }),
  }),
);

const openFile = (summary, shape) => ({
  config: { access: 'public' },
  schema: { summary, response: { 200: shape } },
});

export function appLinkRoutes(app, { config }) {
  const { appId, appleTeamId, androidCertificates } = config.storeApps;

  app.get(
    '/.well-known/apple-app-site-association',
    openFile('The iOS app that may open our links', appleFile),
    (request, reply) => {
      if (!appleTeamId) return reply.callNotFound();
      const detail = { appIDs: [`${appleTeamId}.${appId}`], components: OPENED_IN_APP };
      return { applinks: { details: [detail] } };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    openFile('The Android app that may open our links', androidFile),
    (request, reply) => {
      if (!androidCertificates) return reply.callNotFound();
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidCertificates,
          },
        },
      ];
    },
  );
}
