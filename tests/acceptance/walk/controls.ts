import type { Page } from '@playwright/test';

/** Something that can be pressed right now. */
export interface Control {
  label: string;
  role: string;
  x: number;
  y: number;
  /** The guests' names in its own label. */
  names: string[];
  /** Those, or else the ones in the row or toast that holds it. */
  about: string[];
}

/** Every control in view that nothing covers. It knows no screen, so a new one is walked as soon as it can be reached. */
export function controlsOn(page: Page, guestNames: string[]): Promise<Control[]> {
  return page.evaluate((known) => {
    const TALLEST_ROW = 130;
    const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option', 'gridcell'];
    const selector = ['button', 'a[href]', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
    const unpressable = ':disabled, [aria-disabled=true], [aria-hidden=true], [type=file], [download], [target]';
    const namesIn = (text: string) => known.filter((name) => text.includes(name));

    function namesAround(element: HTMLElement): string[] {
      let holder: HTMLElement | null = element;
      for (; holder && holder.offsetHeight <= TALLEST_ROW; holder = holder.parentElement) {
        const names = namesIn(holder.innerText);
        if (names.length > 0) return names;
      }
      return [];
    }

    return [...document.querySelectorAll<HTMLElement>(selector)].flatMap((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      const leavesApp =
        element instanceof HTMLAnchorElement &&
        !element.href.startsWith(`${location.origin}/${location.pathname.split('/')[1]}`);
      if (element.matches(unpressable) || leavesApp || document.elementFromPoint(x, y)?.closest(selector) !== element)
        return [];
      const label = (element.getAttribute('aria-label') ?? element.textContent).replace(/\s+/g, ' ').trim();
      const names = namesIn(label);
      const role = element.getAttribute('role') ?? element.localName;
      return [{ label, role, x, y, names, about: names.length > 0 ? names : namesAround(element) }];
    });
  }, guestNames);
}
