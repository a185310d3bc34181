import type { Settings } from '../../base/settings';

function listeningAt(host: string, port: number, whenEverywhere: string): string {
  const name = host === '0.0.0.0' || host === '::' ? whenEverywhere : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** The address to print in links. */
export function originOf({ PUBLIC_URL, lanUrl, HOST, PORT }: Settings, port = PORT): string {
  return PUBLIC_URL ?? lanUrl ?? listeningAt(HOST, port, 'localhost');
}

/** The address for this computer's own browser. It is the same on every network, so a sign-in there lasts. */
export function localOriginOf({ HOST }: Settings, port: number): string {
  return listeningAt(HOST, port, '127.0.0.1');
}
