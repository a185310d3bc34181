import type { NetworkStatus } from '@guestlist/domain';
import QRCode from 'qrcode';

const PLAIN_HTTP_WARNING = [
  'This is plain HTTP. Use a network of your own, and keep the door app open:',
  'in a browser it works offline, but reopening it offline needs HTTPS.',
];

/** What the start's message says while phones are let in. It fits a terminal of 80 columns. */
export async function lanLines(origin: string, candidates: NetworkStatus['candidates']): Promise<string[]> {
  if (candidates.length === 0)
    return ['', "This computer is on no network. Join one, and see the manager's Server page."];
  const code = await QRCode.toString(`${origin}/app/`, { type: 'terminal', small: true });
  const others = candidates.filter(({ url }) => url !== origin).map(({ url, adapter }) => `  ${url}/app/ (${adapter})`);
  return [
    '',
    'Scan this with a phone on the same network to open the door app:',
    code,
    ...(others.length > 0
      ? ["If it does not open, try these, and choose one on the manager's Server page:", ...others]
      : []),
    ...(origin.startsWith('http:') ? PLAIN_HTTP_WARNING : []),
  ];
}
