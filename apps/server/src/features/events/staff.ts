import { doorStaff, type StaffMember } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { membershipLasts } from '../../core/events/memberships';

const naturally = new Intl.Collator('pt', { numeric: true }).compare;

/** An event's staff, as one of its producers sees and changes it. */
export class Staff {
  constructor(
    private readonly db: Db,
    private readonly eventId: string,
    private readonly producerId: string,
    private readonly now: number,
  ) {}

  async list(): Promise<StaffMember[]> {
    const rows = await this.db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .innerJoin('events', 'events.id', 'memberships.eventId')
      .select(['userId', 'displayName', 'login', 'role'])
      .select(sql<boolean>`user_id = owner_id and role = 'producer'`.as('creator'))
      .select(sql<boolean>`disabled_at is not null`.as('disabled'))
      .$narrowType<{ role: StaffMember['role'] }>()
      .where('eventId', '=', this.eventId)
      .where('role', 'in', doorStaff)
      .where(membershipLasts(this.now))
      .execute();
    // Not by role, or changing one would put someone else under the pointer.
    rows.sort((a, b) => Number(b.creator) - Number(a.creator) || naturally(a.displayName, b.displayName));
    return rows.map((row) => ({ ...row, login: row.login ?? undefined }));
  }

  /** Comes first in a transaction that changes the staff, so that two producers cannot remove each other. */
  async lock(): Promise<void> {
    await this.db.selectFrom('events').select('id').where('id', '=', this.eventId).forNoKeyUpdate().execute();
    if ((await this.member(this.producerId)).role !== 'producer') throw failure(403, 'forbidden');
  }

  async member(userId: string): Promise<StaffMember> {
    const member = (await this.list()).find((each) => each.userId === userId);
    if (!member) throw failure(404, 'not_found');
    return member;
  }

  async setRole(userId: string, role: StaffMember['role']): Promise<StaffMember> {
    const member = await this.member(userId);
    if (member.role === role) return member;
    if (userId === this.producerId) throw failure(409, 'own_role');
    if (member.login === undefined) throw failure(409, 'needs_account');
    await this.change(member, { role });
    return { ...member, role };
  }

  async remove(userId: string): Promise<void> {
    const others = (await this.list()).filter((each) => each.userId !== userId);
    if (!others.some(({ role, disabled }) => role === 'producer' && !disabled)) throw failure(409, 'last_producer');
    await this.change(await this.member(userId), { endedAt: new Date(this.now) });
  }

  private async change(
    { userId, creator }: StaffMember,
    to: Pick<StaffMember, 'role'> | { endedAt: Date },
  ): Promise<void> {
    const { db, eventId } = this;
    if (creator && userId !== this.producerId) throw failure(409, 'event_creator');
    await db.updateTable('memberships').set(to).where('eventId', '=', eventId).where('userId', '=', userId).execute();
    // Or a producer could come back by an invitation of their own.
    await db.deleteFrom('links').where('eventId', '=', eventId).where('userId', '=', userId).execute();
  }
}
