import { PROTOCOL } from '@guestlist/domain';
import manifest from '../../package.json' with { type: 'json' };
import { migrationNames } from './database/migrate';

/** Equal on servers that read and store a list alike. */
export const RELEASE = `${manifest.version}+${PROTOCOL}.${migrationNames.length}`;
