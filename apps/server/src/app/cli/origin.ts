import type { Settings } from '../../base/settings';

/** The address to print in links. */
export function originOf({ PUBLIC_URL, lanUrl, HOST, PORT }: Settings, port = PORT): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST;
  return PUBLIC_URL ?? lanUrl ?? `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
