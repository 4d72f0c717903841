import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings';

/** The files by which iOS and Android let the app open this host's links. */
export function serveAppLinks(app: FastifyInstance, { appLinks }: Settings) {
  const { appleAppId, androidPackage, androidFingerprints } = appLinks;
  if (appleAppId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [{ appIDs: [appleAppId], components: [{ '/': '/s/*' }] }],
      },
    }));
  }
  if (androidFingerprints) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
