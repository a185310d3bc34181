import { tsImport } from 'tsx/esm/api';

/** One built server for both platforms. Tests find it at TEST_SERVER_URL. */
export default async function startServer() {
  const { Command, scratchFolder } = await tsImport('../../../tests/support/command.ts', import.meta.url);
  const scratch = scratchFolder();
  const server = await Command.serve({ DATA_DIR: scratch.path, OPEN_SIGNUP: 'true' });
  process.env.TEST_SERVER_URL = `http://127.0.0.1:${new URL(server.url).port}`;
  globalThis.stopServer = () => server.stop().finally(() => scratch.remove());
}
