import { linkPaths, secretSchema } from '@guestlist/domain';
import * as v from 'valibot';

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/#?]\S*)?$/i;
const LOCAL_HOST =
  /^(?:(?:10\.\d+|127\.\d+|172\.(?:1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+|localhost|.+\.local)$/i;
const DOOR_LINK = new RegExp(`(https?://[^\\s/]+)${linkPaths.door}#([\\w.-]*[\\w-])`, 'i');

/** The origin in a typed address or a pasted link. HTTPS is assumed, except for a laptop on the local network. */
export function serverUrlIn(text: string): string | undefined {
  const [, typed, host, port = ''] = ADDRESS.exec(text.trim()) ?? [];
  const scheme = typed ?? (LOCAL_HOST.test(host ?? '') ? 'http://' : 'https://');
  return host && `${scheme}${host}${port}`.toLowerCase();
}

export interface DoorLink {
  url: string;
  serverUrl: string;
  secret: string;
}

/** Finds a door link, also inside the chat message that it came in. */
export function doorLinkIn(text: string): DoorLink | undefined {
  const [url, origin = '', secret] = DOOR_LINK.exec(text) ?? [];
  const serverUrl = serverUrlIn(origin);
  return url && serverUrl && v.is(secretSchema, secret) ? { url, serverUrl, secret } : undefined;
}

const joinPathFor = ({ url }: DoorLink): string => `/join?link=${encodeURIComponent(url)}`;

/** Opens a door link in the native app, whatever its server. */
export function appLinkFor(link: DoorLink): string {
  return `guestlist:/${joinPathFor(link)}`;
}

/** The screen for an address that the phone hands to the native app. */
export function screenFor(address: string): string {
  const link = doorLinkIn(address);
  return link ? joinPathFor(link) : address;
}
