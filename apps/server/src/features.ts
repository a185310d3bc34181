import { accountRoutes } from './accounts/routes';
import { backupRoutes } from './backups/routes';
import { deviceRoutes } from './devices/routes';
import { erasureRoutes } from './erasure/routes';
import { eventRoutes } from './events/routes';
import { staffRoutes } from './events/staff-routes';
import { handInRoutes } from './hand-ins/routes';
import { historyRoutes } from './history/routes';
import { openApiRoute } from './http/openapi';
import { requestRates } from './http/request-rates';
import type { Router } from './http/router';
import { importRoutes } from './imports/routes';
import { linkRoutes } from './links/routes';
import { listRoutes } from './list/routes';
import { profileRoutes } from './profile/routes';
import { reportRoutes } from './reports/routes';
import { rsvpRoutes } from './rsvp/routes';
import { searchRoutes } from './search/routes';
import type { Services } from './services';
import { streamRoute } from './stream/route';

/** Adds its routes, and starts any background work, which it ends in the app's `onClose` hook. */
type Feature = (router: Router, services: Services) => void | Promise<void>;

// prettier-ignore
export const features: Feature[] = [
  requestRates,
  openApiRoute,
  accountRoutes,
  profileRoutes,
  backupRoutes,
  linkRoutes,
  eventRoutes,
  staffRoutes,
  listRoutes,
  searchRoutes,
  importRoutes,
  historyRoutes,
  erasureRoutes,
  rsvpRoutes,
  reportRoutes,
  streamRoute,
  deviceRoutes,
  handInRoutes,
];
