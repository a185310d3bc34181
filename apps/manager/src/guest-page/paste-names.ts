import { fold } from '@guestlist/domain';
import { element, labelled, problemLine } from './element';
import type { PersonPart } from './person-part';
import { t } from './words';

/** From a chat or a spreadsheet, without the numbers and bullets of a list. */
function namesIn(text: string): string[] {
  const lines = text.trim().split('\n');
  // Where there is a name on each line, a comma is part of it: "Prado, Rui".
  const names = lines.length > 1 ? lines : text.split(/[,;]/);
  return names
    .map((name) =>
      name
        .replace(/^\P{L}+/u, '')
        .replace(/\s+/g, ' ')
        .replace(/[,; ]+$/, ''),
    )
    .filter(Boolean);
}

export interface NamePaster {
  node: HTMLElement;
  /** Gives the pasted names to unnamed seats, as coming. False if some have no seat: those stay in the box. */
  fillSeats(): boolean;
}

export function namePaster(parts: readonly PersonPart[], onFilled: () => void): NamePaster {
  const box = element('textarea', { rows: 4, autocapitalize: 'words' });
  const problem = problemLine();
  const unnamed = (): PersonPart[] => parts.filter(({ name }) => name.value.trim() === '');

  function fillSeats(): boolean {
    const seats = unnamed();
    const seatless: string[] = [];
    for (const pasted of namesIn(box.value)) {
      // A family's list often begins with those who are on the invitation already.
      const part = parts.find(({ name }) => fold(name.value) === fold(pasted)) ?? seats.shift();
      if (!part) seatless.push(pasted);
      else if (part.name.value.trim() === '') part.name.value = pasted;
      if (part && !part.isComing()) part.markComing();
    }
    box.value = seatless.join('\n');
    problem.textContent = seatless.length > 0 ? t('noSeat') : '';
    node.open = seatless.length > 0;
    if (node.open) box.focus();
    onFilled();
    return seatless.length === 0;
  }

  const node = element(
    'details',
    { hidden: unnamed().length < 2 },
    element('summary', {}, t('paste')),
    labelled(t('pasted'), box),
    problem,
    element('button', { type: 'button', onclick: () => void fillSeats() }, t('fill')),
  );
  return { node, fillSeats };
}
