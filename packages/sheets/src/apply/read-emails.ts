import { emailIn } from '@guestlist/domain';
import { keepInNotes, type Entry, type RowReader } from './entry';

/** A row's first address is its e-mail. Whatever else those cells hold goes into the notes. */
export function readEmails(entry: Entry, reader: RowReader): void {
  if (reader.settings.headsOnly) return;
  for (const { column, text } of reader.cells(entry.source, 'email')) {
    const email = emailIn(text);
    entry.email ??= email;
    if (!email) reader.refuse(entry, 'unknown_value', column, text);
    else if (text !== entry.email) keepInNotes(entry, column, text);
  }
}

/** A party has one address. Those of its other rows go into the notes, each with its owner's name. */
export function noteOtherEmails(entries: Entry[], kept: string | undefined): void {
  for (const { email, people, notes } of entries) {
    if (email && email !== kept) notes.push([people[0]?.name ?? [], email].flat().join(': '));
  }
}
