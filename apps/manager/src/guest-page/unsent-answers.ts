import type { PageAnswer } from '@guestlist/domain';

/** What the guest has changed and not yet sent, by person. */
export type Unsent = Record<string, Partial<PageAnswer> | undefined>;

const KEY = 'unsent-answers';

/** They last through a reload or a look at another page, and go with the tab. */
export function keepUnsent(unsent: Unsent): void {
  try {
    sessionStorage.setItem(KEY, JSON.stringify(unsent));
  } catch {
    // A browser that forbids storage must still let the guest answer.
  }
}

export function keptUnsent(): Unsent {
  try {
    return JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Unsent;
  } catch {
    return {};
  }
}
