import { everyoneIn, isSensitiveField, isSensitiveValue, type Party, type Setup } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../tables';

async function withholdSensitiveFields(db: Db): Promise<void> {
  const events = await sql<{ id: string; setup: Setup }>`select id, setup from events`.execute(db);
  for (const { id, setup } of events.rows.filter((event) => event.setup.fields.length > 0)) {
    const parties = sql<{ doc: Party }>`select doc from parties where event_id = ${id} and doc is not null`;
    const people = (await parties.execute(db)).rows.flatMap(({ doc }) => everyoneIn(doc));
    let doorHoldsTooMuch = false;
    for (const field of setup.fields) {
      const values = people.flatMap((person) => person.values[field.id] ?? []);
      if (isSensitiveField(field.label, values, setup.startsAt)) field.door = 'none';
      doorHoldsTooMuch ||= field.door === 'none' || values.some((value) => isSensitiveValue(value, setup.startsAt));
    }
    if (!doorHoldsTooMuch) continue;
    setup.reloads += 1;
    await sql`update events set setup = ${JSON.stringify(setup)}::text::json where id = ${id}`.execute(db);
  }
}

export const doorFields = [withholdSensitiveFields];
