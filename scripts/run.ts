import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';

/** Runs a command line with its output shown. If it fails, so does this script. */
export function run(command: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}

/** Runs command lines side by side, and shows each one's output in one piece. If any fails, so does this script. */
export async function runTogether(commands: string[], env: Record<string, string> = {}): Promise<void> {
  const lanes = commands.map((command) => ({ command, env }));
  await concurrently(lanes, { group: true, prefix: 'none' }).result.catch(() => process.exit(1));
}

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
