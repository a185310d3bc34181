import { linkPaths, secretSchema } from '@guestlist/domain';
import * as v from 'valibot';

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/#?]\S*)?$/i;
const DOOR_LINK = new RegExp(`(https?://[^\\s/]+)${linkPaths.door}#([\\w.-]*[\\w-])`, 'i');

/** The origin in a typed address or a pasted link. HTTPS is assumed. */
export function serverUrlIn(text: string): string | undefined {
  const [, scheme = 'https://', host, port = ''] = ADDRESS.exec(text.trim()) ?? [];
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
