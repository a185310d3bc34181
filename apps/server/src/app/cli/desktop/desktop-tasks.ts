import { findAdministrator } from '../../../core/accounts/users';
import { createResetLink } from '../../../features/profile/reset-links';
import type { OperatorTask } from '../operator-channel';
import { startPage } from '../operator-commands';

export type DesktopTask = 'open' | 'reset-administrator' | 'quit';

export interface PageToOpen {
  url: string;
  /** Whose password the page resets. */
  login?: string;
}

/** What a laptop's shortcuts ask of the running server. `origin` is its address on this computer. */
export function desktopTasks(origin: string, quit: () => void): Record<DesktopTask, OperatorTask> {
  const open: OperatorTask = async ({ database, output }) => {
    output.end(JSON.stringify({ url: await startPage(database.db, origin) } satisfies PageToOpen));
  };
  return {
    open,
    'reset-administrator': async (context) => {
      const { db } = context.database;
      const login = (await findAdministrator(db))?.login ?? undefined;
      const link = login && (await createResetLink(db, login, origin, Date.now()));
      if (link) context.output.end(JSON.stringify({ url: link.url, login } satisfies PageToOpen));
      else await open(context);
    },
    quit: ({ output }) => {
      output.once('close', quit).end();
      return Promise.resolve();
    },
  };
}
