import type { Router } from '../core/router';
import type { LiveSettings } from '../core/server/live-settings';
import type { Services } from '../core/services';
import { accountRoutes } from '../features/accounts/routes';
import { administrationRoutes } from '../features/administration/routes';
import { backupRoutes } from '../features/backups/routes';
import { deviceRoutes } from '../features/devices/routes';
import { erasureRoutes } from '../features/erasure/routes';
import { eventRoutes } from '../features/events/routes';
import { staffRoutes } from '../features/events/staff-routes';
import { handInRoutes } from '../features/hand-ins/routes';
import { healthRoutes } from '../features/health/routes';
import { historyRoutes } from '../features/history/routes';
import { hostRoutes } from '../features/hosts/routes';
import { invitationRoutes } from '../features/links/invitation-routes';
import { linkRoutes } from '../features/links/routes';
import { listRoutes } from '../features/list/routes';
import { pictureRoutes } from '../features/pictures/routes';
import { profileRoutes } from '../features/profile/routes';
import { reportRoutes } from '../features/reports/routes';
import { personalLinks } from '../features/rsvp/guest-page/personal-links';
import { providersFor } from '../features/rsvp/providers/providers';
import { rsvpRoutes } from '../features/rsvp/routes';
import { searchRoutes } from '../features/search/routes';
import { serverSettingsRoutes } from '../features/server-settings/routes';
import { spreadsheetRoutes } from '../features/spreadsheets/routes';
import { streamRoute } from '../features/stream/route';
import { venueRoutes } from '../features/venue/routes';
import { openApiRoute } from './openapi';
import { requestRates } from './request-rates';
import { restoreBackup } from './restore-backup';

/** Adds its routes, and starts any background work, which it ends in the app's `onClose` hook. */
type Feature = (router: Router, services: Services, liveSettings: LiveSettings) => void | Promise<void>;

// prettier-ignore
export const features: Feature[] = [
  requestRates,
  openApiRoute,
  healthRoutes,
  accountRoutes,
  profileRoutes,
  administrationRoutes,
  (router, services, liveSettings) => serverSettingsRoutes(router, services, liveSettings, providersFor),
  (router, services) => backupRoutes(router, services, restoreBackup),
  linkRoutes,
  hostRoutes,
  invitationRoutes,
  eventRoutes,
  staffRoutes,
  pictureRoutes,
  listRoutes,
  searchRoutes,
  (router, services) => spreadsheetRoutes(router, services, personalLinks(services)),
  historyRoutes,
  erasureRoutes,
  rsvpRoutes,
  reportRoutes,
  streamRoute,
  deviceRoutes,
  handInRoutes,
  (router, services) => venueRoutes(router, services),
];
