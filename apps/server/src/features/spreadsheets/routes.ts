import { WorkerPool } from '../../base/workers/worker-pool';
import type { PersonalLinks } from '../../core/links/personal-links';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { exportRoutes } from './exports/routes';
import type { exportTasks } from './exports/tasks';
import { sheetCaps } from './imports/caps';
import { importRoutes } from './imports/routes';
import type { importTasks } from './imports/tasks';

/** Imports and exports share their workers. */
export function spreadsheetRoutes(router: Router, services: Services, linksOf: PersonalLinks): void {
  const workers = new WorkerPool<typeof importTasks & typeof exportTasks>(services.workerScript, sheetCaps);
  router.app.addHook('onClose', () => workers.close());
  importRoutes(router, services, workers);
  exportRoutes(router, services, workers, linksOf);
}
