import type { ServerContext } from '../context';

/** Android's matching list is in app.config.js. */
const APP_LINK_PATHS = ['/group/*', '/invite/*'];

/** The association files with which iOS and Android open shared links in the app instead of the browser. */
export function registerAppLinks({
  http,
  services: {
    phoneApps: { appleAppId, android },
  },
}: ServerContext): void {
  if (appleAppId) {
    http.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [{ appIDs: [appleAppId], components: APP_LINK_PATHS.map((path) => ({ '/': path })) }],
      },
    }));
  }
  if (android) {
    http.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.appId,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }
}
