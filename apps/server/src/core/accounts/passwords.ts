import { MIN_PASSWORD_LENGTH } from '@guestlist/domain';
import { dictionary } from '@zxcvbn-ts/language-common';
import { hash, verify } from 'argon2';
import { newSecret } from '../../base/database/secrets';
import { failure } from '../../base/http/http-error';

const longEnough = dictionary['passwords-common'].filter((password) => password.length >= MIN_PASSWORD_LENGTH);
const MOST_COMMON = new Set(longEnough.slice(0, 3000));

/** OWASP's figures for Argon2id. The library's own would take four threads and 64 MB for each sign-in. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

let decoy: Promise<string> | undefined;

/** Argon2id, of a password that is not among the most common. Normalised, since keyboards differ in how they compose an accent. */
export async function hashPassword(password: string): Promise<string> {
  if (MOST_COMMON.has(password.toLowerCase())) throw failure(400, 'common_password', { field: 'password' });
  return hash(password.normalize('NFC'), COST);
}

/** Takes as long for an unknown login as for a wrong password. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  decoy ??= hashPassword(newSecret());
  return verify(passwordHash ?? (await decoy), password.normalize('NFC'));
}
