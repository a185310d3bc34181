import { linkPaths } from '@guestlist/domain';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../base/settings';

/** The files by which iOS and Android learn that a native app may open this server's door links. */
export function serveAppLinks(app: FastifyInstance, { IOS_APP_ID, ANDROID_APP_ID }: Settings): void {
  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: [{ '/': linkPaths.door }] }];
    app.get('/.well-known/apple-app-site-association', () => ({ applinks: { details } }));
  }
  if (ANDROID_APP_ID) {
    const [name, ...fingerprints] = ANDROID_APP_ID.split(',');
    const target = { namespace: 'android_app', package_name: name, sha256_cert_fingerprints: fingerprints };
    app.get('/.well-known/assetlinks.json', () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}
