import type { Caps } from '../../../base/workers/worker-pool';
import { importFailure } from './import-failure';

/** What reading or writing one spreadsheet may cost. */
export const sheetCaps: Caps = {
  keepsWorker: 'review',
  seconds: 240,
  failure: (code, limit) => importFailure(413, code, limit),
};
