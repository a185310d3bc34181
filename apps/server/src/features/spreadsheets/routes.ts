import { readPlaceInLine } from '@guestlist/domain';
import type { PersonalLinks } from '../../core/links/personal-links';
import { ListJobs } from '../../core/list/list-jobs';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { exportRoutes } from './exports/routes';
import { sheetCaps } from './imports/caps';
import { importRoutes } from './imports/routes';

export function spreadsheetRoutes(router: Router, services: Services, linksOf: PersonalLinks): void {
  const { db, jobLines } = services;
  importRoutes(router, services, new ListJobs(db, jobLines, sheetCaps));
  exportRoutes(router, services, new ListJobs(db, jobLines, sheetCaps), linksOf);
  router.serve(readPlaceInLine, ({ eventId }) => ({ ahead: jobLines.aheadOf(eventId) }));
}
