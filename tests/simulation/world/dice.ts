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

  /** No two are alike, and none is part of another, so a name can be searched for in what is stored. */
  name(): string {
    const syllables = () =>
      Array.from({ length: 4 }, () => 'bdfglmnprtv'[this.below(11)]! + 'aeiou'[this.below(5)]!).join('');
    return `A${syllables()} O${syllables()}`;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }
}
