import { compareText } from '../text/fold';

const BLOCK_SIZE = 256;

/** The first place below `length` whose order is not before the wanted one. */
function placeOf(wanted: string, length: number, orderAt: (place: number) => string | undefined): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((orderAt(middle) ?? '') < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Items sorted by their unique `order`. They lie in blocks, so that a change shifts one block and not the whole. */
export class OrderedSet<Item extends { order: string }> {
  private readonly blocks: Item[][] = [];
  private size: number;

  constructor(items: Item[]) {
    items.sort((a, b) => compareText(a.order, b.order));
    for (let start = 0; start < items.length; start += BLOCK_SIZE)
      this.blocks.push(items.slice(start, start + BLOCK_SIZE));
    this.size = items.length;
  }

  add(item: Item): void {
    if (this.size++ === 0) this.blocks.push([]);
    const { index, block, place } = this.find(item.order);
    block.splice(place, 0, item);
    if (block.length > 2 * BLOCK_SIZE) this.blocks.splice(index + 1, 0, block.splice(BLOCK_SIZE));
  }

  /** The item must be there. */
  delete({ order }: Item): void {
    const { index, block, place } = this.find(order);
    block.splice(place, 1);
    this.size -= 1;
    if (block.length === 0) this.blocks.splice(index, 1);
  }

  /** A negative `start` counts from the end. */
  slice(start = 0, end = this.size): Item[] {
    const first = start < 0 ? this.size + start : start;
    const items: Item[] = [];
    let passed = 0;
    for (const block of this.blocks) {
      const isWanted = passed < end && passed + block.length > first;
      if (isWanted) items.push(...block.slice(Math.max(0, first - passed), end - passed));
      passed += block.length;
    }
    return items;
  }

  private find(order: string): { index: number; block: Item[]; place: number } {
    const { blocks } = this;
    const index = placeOf(order, blocks.length - 1, (place) => blocks[place]?.at(-1)?.order);
    const block = blocks[index] ?? [];
    return { index, block, place: placeOf(order, block.length, (place) => block[place]?.order) };
  }
}
