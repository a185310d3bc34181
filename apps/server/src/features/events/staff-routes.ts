import { addStaff, doorStaff, listStaff, removeStaff, type StaffMember } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { userWithLogin } from '../../core/accounts/users';
import { admit, membershipStands } from '../../core/events/memberships';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

const naturally = new Intl.Collator('pt', { numeric: true }).compare;

export function staffRoutes(router: Router, { db, signals, now }: Services): void {
  async function staffOf(from: Db, eventId: string): Promise<StaffMember[]> {
    const rows = await from
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .innerJoin('events', 'events.id', 'memberships.eventId')
      .select(['userId', 'displayName', 'login', 'role'])
      .$narrowType<{ role: StaffMember['role'] }>()
      .where('eventId', '=', eventId)
      .where('role', 'in', doorStaff)
      .where(membershipStands(now()))
      .execute();
    rows.sort((a, b) => naturally(a.role, b.role) || naturally(a.displayName, b.displayName));
    return rows.map((row) => ({ ...row, login: row.login ?? undefined }));
  }

  router.serve(listStaff, async ({ eventId }) => ({ staff: await staffOf(db, eventId) }));

  router.serve(addStaff, async ({ eventId, body: { login, role = 'receptionist' } }) => {
    const user = await userWithLogin(db, login);
    if (!user) throw failure(404, 'unknown_login', { field: 'login' });
    const isProducer = (await admit(db, eventId, user.id, role)) === 'producer';
    signals.send('access');
    return { userId: user.id, displayName: user.displayName, login, role: isProducer ? 'producer' : role };
  });

  router.serve(removeStaff, async ({ eventId, params: { userId } }) => {
    await db.transaction().execute(async (transaction) => {
      // The lock keeps two producers from removing each other.
      await transaction.selectFrom('events').select('id').where('id', '=', eventId).forNoKeyUpdate().execute();
      const staff = await staffOf(transaction, eventId);
      const others = staff.filter((member) => member.userId !== userId);
      if (others.length === staff.length) throw failure(404, 'not_found');
      if (!others.some(({ role }) => role === 'producer')) throw failure(409, 'last_producer');
      await transaction
        .updateTable('memberships')
        .set({ endedAt: new Date(now()) })
        .where('eventId', '=', eventId)
        .where('userId', '=', userId)
        .execute();
      // Or a producer could come back by an invitation of their own.
      await transaction.deleteFrom('links').where('eventId', '=', eventId).where('userId', '=', userId).execute();
    });
    signals.send('access');
  });
}
