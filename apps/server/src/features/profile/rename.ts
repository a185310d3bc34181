import type { UserRow } from '../../core/accounts/users';
import type { Services } from '../../core/services';

/** Lists keep the names of those who wrote to them, so that devices have them offline. Each gets the new one. */
export async function renameUser(
  { db, writer }: Pick<Services, 'db' | 'writer'>,
  userId: string,
  displayName: string,
): Promise<UserRow> {
  const renaming = db.updateTable('users').set({ displayName }).where('id', '=', userId);
  const user = await renaming.returningAll().executeTakeFirstOrThrow();
  const memberships = await db.selectFrom('memberships').select('eventId').where('userId', '=', userId).execute();
  for (const { eventId } of memberships) {
    await writer.transact(eventId, async (transaction) => {
      const { setup } = transaction.draft;
      if ((setup.staffNames[userId] ?? displayName) === displayName) return;
      transaction.draft.setup = { ...setup, staffNames: { ...setup.staffNames, [userId]: displayName } };
      transaction.markChanged();
    });
  }
  return user;
}
