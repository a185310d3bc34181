import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../database/secrets';

let decoy: Promise<string> | undefined;

/** Argon2id. Normalised, since keyboards differ in how they compose an accent. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Takes as long for an unknown login as for a wrong password. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  decoy ??= hashPassword(newSecret());
  return verify(passwordHash ?? (await decoy), password.normalize('NFC'));
}
