import type { Page } from '@playwright/test';

/** Everything that the page's origin keeps in IndexedDB, as text. */
export function storedIn(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const values: unknown[] = [];
    for (const { name = '' } of await indexedDB.databases()) {
      const opening = indexedDB.open(name);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      for (const store of opening.result.objectStoreNames) {
        const reading = opening.result.transaction(store).objectStore(store).getAll();
        await new Promise((resolve) => (reading.onsuccess = resolve));
        values.push(reading.result);
      }
      opening.result.close();
    }
    return JSON.stringify(values);
  });
}
