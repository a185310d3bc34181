import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';

/**
 * A backup with no seal has only its own rows to vouch for it. An event's row comes before its list, and says how many
 * parties and arrivals it had, so a file that was cut short within the lists gives itself away.
 */
export async function checkListsAreWhole(db: Db): Promise<void> {
  const { rows } = await sql<{ isWhole: boolean }>`
    select exists (select from event_versions where event_id = events.id and version = events.version)
      and (counts->>'parties')::int <= (
        select count(*) from parties where event_id = events.id and doc->>'id' is not null
          and (doc->>'deletedAt' is null or json_array_length(doc->'companions') > 0))
      and (counts->>'present')::int + (counts->>'left')::int <= (
        select count(*) from operations where event_id = events.id and operation->>'kind' = 'attendance')
      as is_whole
    from events`.execute(db);
  const lacking = rows.filter(({ isWhole }) => !isWhole).length;
  if (lacking > 0) throw new Error(`it is not whole: rows are missing from ${lacking} of its ${rows.length} lists`);
}
