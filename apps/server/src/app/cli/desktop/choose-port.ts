import fs from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../../../base/operator-error';
import type { Settings } from '../../../base/settings';
import { checkPort } from '../../start-server';
import { say } from './wording';

/** Far apart, because Windows reserves ports for Hyper-V by the hundred. */
const SPARE_PORTS = [8300, 18_300, 28_300];

/** The port of the last start while it is free, since phones keep their lists under the address. */
export async function choosePort(settings: Settings): Promise<number> {
  const file = path.join(settings.DATA_DIR, 'port');
  const last = fs.existsSync(file) ? Number(fs.readFileSync(file, 'utf8')) : 0;
  for (const PORT of [last, settings.PORT, ...SPARE_PORTS].filter(Boolean)) {
    const isFree = await checkPort({ ...settings, PORT }).then(
      () => true,
      () => false,
    );
    if (!isFree) continue;
    fs.writeFileSync(file, String(PORT));
    return PORT;
  }
  throw new OperatorError(say('noPort'));
}
