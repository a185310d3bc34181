import type { Role } from '@guestlist/domain';
import type { DeviceStorage, StorageWrite } from '../platform';
import { keys } from '../replica/keys';

/** The server's proof that a user worked on an event. With it, their outbox can be handed in with no sign-in. */
export interface Receipt {
  userId: string;
  eventId: string;
  secret: string;
  role: Role;
  /** `Setup.reloads` of the list that it came with. */
  reloads?: number;
}

export function savingReceipt(
  userId: string,
  eventId: string,
  proof: Pick<Receipt, 'secret' | 'role' | 'reloads'>,
): StorageWrite {
  const receipt: Receipt = { userId, eventId, ...proof };
  return { put: [[keys.receipt(userId, eventId), JSON.stringify(receipt)]] };
}

export async function readReceipts(storage: DeviceStorage, prefix = keys.receipts): Promise<Receipt[]> {
  return (await storage.read(prefix)).map(([, text]) => JSON.parse(text) as Receipt);
}
