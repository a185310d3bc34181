import type { ColumnLayout } from '@guestlist/domain';
import type { CorrectionOf } from '../decider';
import { whose } from '../headers/header-context';
import type { Survey } from '../survey';
import { isTick } from './shapes';

/** Numbers the people of a row, and says whose each column is: "Partner meal" goes with "Partner name". */
export function assignOwners(columns: ColumnLayout[], table: Survey, pins: Map<number, CorrectionOf<'column'>>): void {
  const slotOf = ({ index }: ColumnLayout): string => {
    const clue = table.at(index)?.clue;
    return clue?.slot ?? (clue && /name$/i.test(clue.kind) && whose(clue) ? whose(clue) : String(index));
  };
  const people = new Map<string, number>();
  const naming = columns.filter(({ meaning }) => meaning === 'companions' || meaning === 'childNames');
  const isFlag = ({ index }: ColumnLayout): boolean => (table.at(index)?.share(isTick) ?? 0) > 0.9;
  for (const column of naming) {
    // A column of yes and no is about the companion whom the next one names, unless it has a number of its own.
    const named =
      isFlag(column) && !/\d/.test(slotOf(column))
        ? naming.find((other) => !isFlag(other) && other.meaning === column.meaning)
        : undefined;
    const slot = slotOf(named ?? column);
    column.person = pins.get(column.index)?.person ?? people.get(slot) ?? Math.max(1, ...people.values()) + 1;
    people.set(slot, column.person).set(slotOf(column), column.person);
  }
  for (const column of columns) {
    const pin = pins.get(column.index);
    const clue = table.at(column.index)?.clue;
    if (naming.includes(column) || !clue) continue;
    const person =
      pin && pin.meaning !== 'companionLastName' ? pin.person : (pin?.person ?? people.get(slotOf(column)));
    if (pin) Object.assign(column, person && { person });
    else if (column.index === table.name?.index || column.index === table.surname?.index) continue;
    else if (person) {
      column.person = person;
      if (/lastName$/i.test(clue.kind)) column.meaning = 'companionLastName';
    }
    // An answer, age or table for a companion whom no column names.
    else if (clue.slot && ['rsvp', 'band', 'table'].includes(column.meaning)) column.meaning = 'field';
  }
}
