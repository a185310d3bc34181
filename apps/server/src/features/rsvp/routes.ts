import { generatedSecret } from '../../base/database/secrets';
import type { Settings } from '../../base/settings';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { contactRoutes } from './contacts/routes';
import { guestPageRoutes } from './guest-page/routes';
import { RsvpKeys } from './keys';
import { cloudProvider } from './providers/cloud-provider';
import { localProvider } from './providers/local-provider';
import type { RsvpProvider } from './providers/provider';
import { localInboundRoutes, webhookRoutes } from './replies/inbound-routes';
import { inboxRoutes } from './replies/inbox-routes';
import { sendingRoutes } from './sending/routes';
import { statusRoute } from './status-route';

function providerFor(settings: Settings): RsvpProvider {
  const { WHATSAPP_TOKEN: token, WHATSAPP_PHONE_NUMBER_ID: phoneNumberId, WHATSAPP_TEMPLATE: template } = settings;
  if (!token || !phoneNumberId || !template) return localProvider;
  return cloudProvider({ apiUrl: settings.WHATSAPP_API_URL, token, phoneNumberId, template });
}

export async function rsvpRoutes(router: Router, services: Services): Promise<void> {
  const keys = new RsvpKeys(await generatedSecret(services.db, 'rsvp'));
  const context = { ...services, keys, provider: providerFor(services.settings) };
  statusRoute(router, context);
  sendingRoutes(router, context);
  contactRoutes(router, context);
  inboxRoutes(router, context);
  guestPageRoutes(router, context);
  await localInboundRoutes(router, context);
  webhookRoutes(router, context);
}
