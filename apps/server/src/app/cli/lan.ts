import type { NetworkInterfaceInfo } from 'node:os';
import QRCode from 'qrcode';
import { OperatorError } from '../../base/operator-error';

const PLAIN_HTTP_WARNING = [
  'This is plain HTTP. Use a network of your own, and keep the door app open:',
  'in a browser it works offline, but reopening it offline needs HTTPS.',
];

export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces).flatMap((each) => each ?? []);
  const outward = addresses.filter(({ family, internal }) => family === 'IPv4' && !internal);
  // Wi-Fi routers hand out 192.168 addresses; the others are often a VPN's or a container bridge's.
  const chosen = outward.find(({ address }) => address.startsWith('192.168.')) ?? outward[0];
  if (!chosen) throw new OperatorError('This computer is not on a network, so --lan has no address to offer.');
  return chosen.address;
}

/** What `--lan` adds to the start's message. It fits a terminal of 80 columns. */
export async function lanLines(origin: string): Promise<string[]> {
  const code = await QRCode.toString(`${origin}/app/`, { type: 'terminal', small: true });
  const warning = origin.startsWith('http:') ? PLAIN_HTTP_WARNING : [];
  return ['', 'Scan this with a phone on the same network to open the door app:', code, ...warning];
}
