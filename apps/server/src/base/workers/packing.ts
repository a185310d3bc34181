import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_PACK = 1000;

/** A long array as JSON texts. Passed to or from a worker whole, it would hold up the door while it was copied. */
export type Packed<Item> = (string & { readonly holds?: Item })[];

export async function pack<Item>(items: readonly Item[]): Promise<Packed<Item>> {
  const packed: string[] = [];
  for (let start = 0; start < items.length; start += ITEMS_PER_PACK) {
    packed.push(JSON.stringify(items.slice(start, start + ITEMS_PER_PACK)));
    await nextTurn();
  }
  return packed;
}

/** For items that are JSON already. */
export function packTexts<Item>(texts: string[]): Packed<Item> {
  const packed: string[] = [];
  for (let start = 0; start < texts.length; start += ITEMS_PER_PACK) {
    packed.push(`[${texts.slice(start, start + ITEMS_PER_PACK).join()}]`);
  }
  return packed;
}

export async function unpack<Item>(packed: Packed<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for (const text of packed) {
    items.push(...(JSON.parse(text) as Item[]));
    await nextTurn();
  }
  return items;
}
