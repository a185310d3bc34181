import { EventList, type Party, type Setup } from '@guestlist/domain';
import { pack, packTexts, unpack, type Packed } from '../../base/workers/packing';
import { atAskedOccasion } from './asked-occasion';
import type { ListViews } from './views';

/** An event's whole list, on its way to a worker. */
export interface PackedList {
  setup: Setup;
  version: number;
  parties: Packed<Party>;
}

export async function packList(views: ListViews, eventId: string, occasionId?: string): Promise<PackedList> {
  const long = occasionId ? undefined : await views.readIfVeryLong(eventId);
  if (long) return { ...long, parties: packTexts(long.parties) };
  const { list: whole, version } = await views.read(eventId);
  const list = atAskedOccasion(whole, occasionId);
  return { setup: list.setup, version, parties: await pack([...list.parties()]) };
}

export async function unpackList({ setup, parties }: PackedList): Promise<EventList> {
  const list = new EventList(setup);
  list.put(new Map((await unpack(parties)).map((party) => [party.id, party])));
  return list;
}
