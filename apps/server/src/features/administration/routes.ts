import { changeAccount, deleteAccount, fold, listAccounts } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { removeAccount, setDisabled, soleEventsOf } from './end-account';

const ACCOUNTS_PER_PAGE = 100;

export function administrationRoutes(router: Router, { db, signals, now }: Services): void {
  router.serve(listAccounts, async ({ query }) => {
    const everyone = db
      .selectFrom('users')
      .select(['id', 'login', 'displayName'])
      .where('login', 'is not', null)
      .$narrowType<{ login: string }>()
      .orderBy('login');
    // Matched here, since Postgres needs an extension to ignore accents.
    const sought = fold(query.q);
    const found = (await everyone.execute()).filter((each) =>
      fold(`${each.login} ${each.displayName}`).includes(sought),
    );
    const accounts = await everyone
      .select(['administrator', sql<boolean>`disabled_at is not null`.as('disabled')])
      .select(sql<number>`(select count(*)::int from (${soleEventsOf(sql`users.id`)}) as sole)`.as('soleEvents'))
      .where(sql<boolean>`id = any(${found.slice(0, ACCOUNTS_PER_PAGE).map(({ id }) => id)}::uuid[])`)
      .execute();
    return { accounts, more: found.length > ACCOUNTS_PER_PAGE };
  });

  async function changing(userId: string, callerId: string, change: (transaction: Db) => Promise<void>): Promise<void> {
    if (userId === callerId) throw failure(409, 'own_account');
    await db.transaction().execute(change);
    signals.send('access');
  }

  router.serve(changeAccount, ({ caller, params: { userId }, body: { disabled } }) =>
    changing(userId, caller.id, (transaction) => setDisabled(transaction, userId, disabled ? new Date(now()) : null)),
  );

  router.serve(deleteAccount, ({ caller, params: { userId } }) =>
    changing(userId, caller.id, (transaction) => removeAccount(transaction, userId, caller.id, new Date(now()))),
  );
}
