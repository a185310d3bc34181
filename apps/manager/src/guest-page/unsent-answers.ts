import type { PageAnswer } from '@guestlist/domain';

const key = (): string => `unsent ${location.hash}`;

/** What the guest has changed and not yet sent lasts through a reload or a look at the map, and goes with the tab. */
export function keepUnsent(unsent: PageAnswer[]): void {
  try {
    sessionStorage.setItem(key(), JSON.stringify(unsent));
  } catch {
    // A browser that forbids storage must still let the guest answer.
  }
}

export function keptUnsent(): PageAnswer[] {
  try {
    return JSON.parse(sessionStorage.getItem(key()) ?? '[]') as PageAnswer[];
  } catch {
    return [];
  }
}
