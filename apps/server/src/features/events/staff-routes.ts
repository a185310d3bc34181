import { addStaff, changeRole, listStaff, removeStaff } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import type { Caller } from '../../core/accounts/access';
import { userWithLogin } from '../../core/accounts/users';
import { admit } from '../../core/events/memberships';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { Staff } from './staff';

export function staffRoutes(router: Router, { db, signals, now }: Services): void {
  async function changing<Result>(
    { eventId, caller }: { eventId: string; caller: Caller },
    change: (staff: Staff, transaction: Db) => Promise<Result>,
  ): Promise<Result> {
    const result = await db.transaction().execute(async (transaction) => {
      const staff = new Staff(transaction, eventId, caller.id, now());
      await staff.lock();
      return change(staff, transaction);
    });
    signals.send('access');
    return result;
  }

  router.serve(listStaff, async ({ eventId, caller }) => ({
    staff: await new Staff(db, eventId, caller.id, now()).list(),
  }));

  router.serve(addStaff, async ({ body: { login, role }, ...context }) => {
    const user = await userWithLogin(db, login);
    if (!user) throw failure(404, 'unknown_login', { field: 'login' });
    if (user.disabledAt) throw failure(409, 'account_disabled', { field: 'login' });
    return changing(context, async (staff, transaction) => {
      const held = await admit(transaction, context.eventId, user.id, role ?? 'receptionist');
      return role && role !== held ? staff.setRole(user.id, role) : staff.member(user.id);
    });
  });

  router.serve(changeRole, ({ params, body, ...context }) =>
    changing(context, (staff) => staff.setRole(params.userId, body.role)),
  );

  router.serve(removeStaff, ({ params, ...context }) => changing(context, (staff) => staff.remove(params.userId)));
}
