import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { contactRoutes } from './contacts/routes';
import { guestPageRoutes } from './guest-page/routes';
import { loadKeys } from './keys';
import { unsubscribeRoutes } from './mail/unsubscribe-routes';
import { currentProviders } from './providers/providers';
import { localInboundRoutes, webhookRoutes } from './replies/inbound-routes';
import { inboxRoutes } from './replies/inbox-routes';
import { previewRoutes } from './sending/preview-routes';
import { sendingRoutes } from './sending/routes';
import { sampleRoutes } from './sending/sample-routes';
import { statusRoute } from './status-route';
import { stopRoutes } from './stop-routes';

export async function rsvpRoutes(router: Router, services: Services): Promise<void> {
  const keys = await loadKeys(services.db);
  const context = { ...services, keys, providers: currentProviders(() => services.settings) };
  statusRoute(router, context);
  sendingRoutes(router, context);
  previewRoutes(router, context);
  sampleRoutes(router, context);
  stopRoutes(router, context);
  unsubscribeRoutes(router, context);
  contactRoutes(router, context);
  inboxRoutes(router, context);
  guestPageRoutes(router, context);
  await localInboundRoutes(router, context);
  webhookRoutes(router, context);
}
