import { seededIds, seededRandom } from '@guestlist/domain/testing';

export class Dice {
  readonly next: () => number;
  readonly id: () => string;

  constructor(seed: number) {
    this.next = seededRandom(seed);
    this.id = seededIds(this.next);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  below(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }
}
