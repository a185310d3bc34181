import { createHash } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';

declare module '../../base/database/tables' {
  interface Tables {
    secondFactors: {
      userId: string;
      /** Null until a code has confirmed the offered one. */
      secret: string | null;
      offeredSecret: string | null;
      /** The half-minute of the last code that was accepted. No code works twice. */
      lastStep: number;
      recoveryHashes: string[];
      failures: number;
      pausedUntil: Date | null;
    };
  }
}

const RECOVERY_CODES = 10;
/** Too many bits to guess, so a quick hash is enough. */
const RECOVERY_BYTES = 10;
const FAILURES_PER_PAUSE = 10;
const FIRST_PAUSE_MS = 5 * 60_000;
const UNBLEMISHED = { failures: 0, pausedUntil: null };

/** Codes are copied from paper, and their alphabet has no 0, 1 or 8. */
function hashOf(recoveryCode: string): string {
  const plain = recoveryCode
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replaceAll('8', 'B');
  return createHash('sha256').update(plain).digest('hex');
}

/** The half-minute that a code belongs to, if that is this one or a neighbour. */
function stepOf(secret: string, code: string, timestamp: number): number | undefined {
  const token = code.replace(/\s/g, '');
  if (!/^\d{6}$/.test(token)) return undefined;
  const totp = new TOTP({ secret });
  const delta = totp.validate({ token, timestamp, window: 1 });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

export async function offerSecret(
  db: Db,
  userId: string,
  names: { issuer: string; label: string },
): Promise<{ secret: string; uri: string }> {
  const totp = new TOTP(names);
  const offeredSecret = totp.secret.base32;
  await db
    .insertInto('secondFactors')
    .values({ userId, offeredSecret, lastStep: 0, recoveryHashes: [], ...UNBLEMISHED })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ offeredSecret }))
    .execute();
  return { secret: offeredSecret, uri: totp.toString() };
}

/** Returns the recovery codes. */
export async function confirmSecret(db: Db, userId: string, code: string, now: number): Promise<string[]> {
  const { offeredSecret: secret } =
    (await db.selectFrom('secondFactors').select('offeredSecret').where('userId', '=', userId).executeTakeFirst()) ??
    {};
  const lastStep = secret ? stepOf(secret, code, now) : undefined;
  if (!secret || lastStep === undefined) throw failure(400, 'wrong_code', { field: 'code' });
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    new Secret({ size: RECOVERY_BYTES }).base32.replace(/.{4}\B/g, '$&-'),
  );
  await db
    .updateTable('secondFactors')
    .set({ secret, offeredSecret: null, lastStep, recoveryHashes: codes.map(hashOf), ...UNBLEMISHED })
    .where('userId', '=', userId)
    .where('offeredSecret', '=', secret)
    .returning('userId')
    .executeTakeFirstOrThrow(() => failure(400, 'wrong_code', { field: 'code' }));
  return codes;
}

export async function forgetSecondFactor(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('secondFactors').where('userId', '=', userId).execute();
}

/**
 * Says how someone with the right password gets in, or why not. Six digits can be guessed, so wrong codes are counted
 * in the database, for the account, from whatever address and at whatever process. Each ten double the pause.
 */
export function passSecondFactor(
  db: Db,
  userId: string,
  code: string | undefined,
  now: number,
): Promise<'password' | 'code' | 'recovery_code' | { refusal: 'code_required' | 'wrong_code' | 'codes_paused' }> {
  return db.transaction().execute(async (transaction) => {
    const factor = await transaction
      .selectFrom('secondFactors')
      .selectAll()
      .where('userId', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!factor?.secret) return 'password';
    if (!code) return { refusal: 'code_required' };
    const update = transaction.updateTable('secondFactors').where('userId', '=', userId);

    const recoveryHashes = factor.recoveryHashes.filter((hash) => hash !== hashOf(code));
    if (recoveryHashes.length < factor.recoveryHashes.length) {
      await update.set({ recoveryHashes, ...UNBLEMISHED }).execute();
      return 'recovery_code';
    }
    if (factor.pausedUntil && factor.pausedUntil.getTime() > now) return { refusal: 'codes_paused' };
    const lastStep = stepOf(factor.secret, code, now);
    if (lastStep !== undefined && lastStep > factor.lastStep) {
      await update.set({ lastStep, ...UNBLEMISHED }).execute();
      return 'code';
    }
    const failures = factor.failures + 1;
    const pauses = failures / FAILURES_PER_PAUSE;
    const pausedUntil = Number.isInteger(pauses) ? new Date(now + FIRST_PAUSE_MS * 2 ** (pauses - 1)) : null;
    await update.set({ failures, pausedUntil }).execute();
    return { refusal: 'wrong_code' };
  });
}
