// A phone opens a link in the app only if the link's host vouches for that app in these files.

// Only the app's own screens. A bank's page and the gateway's return address must stay in the browser.
const SCREENS = '/app/*';

const file = { config: { access: 'public' }, schema: { hide: true } };

export function appLinkRoutes(app, { config }) {
  const { appId, appleTeamId, androidCertificates } = config.storeApps;

  app.get('/.well-known/apple-app-site-association', file, (request, reply) => {
    if (!appleTeamId) return reply.callNotFound();
    const detail = { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': SCREENS }] };
    return { applinks: { details: [detail] } };
  });

  app.get('/.well-known/assetlinks.json', file, (request, reply) => {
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
  });
}
