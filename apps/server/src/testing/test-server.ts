import { fileURLToPath } from 'node:url';
import { startServer, type RunningServer, type ServerOptions } from '../app/start-server';
import { readSettings } from '../base/settings';
import { ApiUser } from './api-user';
import { openTestDatabase } from './test-database';

const BUILT = fileURLToPath(new URL('../../../../dist', import.meta.url));

export interface TestServer extends RunningServer {
  url: string;
  nobody: ApiUser;
  signUp(displayName: string): Promise<ApiUser>;
  signUpAdministrator(): Promise<ApiUser>;
}

/** The real server in this process, on a free port and an empty database. Sign-up is open unless `env` shuts it. */
export async function startTestServer(
  env: Record<string, string> = {},
  options: Partial<ServerOptions> = {},
): Promise<TestServer> {
  const settings = readSettings({ PORT: '0', OPEN_SIGNUP: 'true', LOG_LEVEL: 'error', ...env });
  const server = await startServer({
    settings,
    frontEnds: BUILT,
    open: openTestDatabase,
    interfaces: () => ({}),
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    nobody: new ApiUser(url),
    signUp: (displayName) => ApiUser.signUp(url, displayName),
    async signUpAdministrator() {
      const user = await ApiUser.signUp(url, 'Alda');
      await server.services.db.updateTable('users').set({ administrator: true }).where('id', '=', user.id).execute();
      return new ApiUser(url, await user.must('POST', '/session/refresh', { refreshToken: user.grant?.refreshToken }));
    },
  };
}
