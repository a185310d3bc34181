import { createHmac, timingSafeEqual } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const TOKEN_LIFE_SECONDS = 60 * 60;

/** What a valid token says. Whether its session still stands is for `Access` to check. */
export interface Bearer {
  userId: string;
  sessionId: string;
  expiresAt: number;
}

export class Tokens {
  private readonly key: Uint8Array;
  /** Checking a signature costs more than the rest of a check-in. */
  private readonly verified = new LRUCache<string, Bearer>({ max: 10_000 });

  constructor(
    secret: string,
    private readonly now: () => number,
  ) {
    this.key = new TextEncoder().encode(secret);
  }

  /** `role` is a hint for the holder. The server never reads it. */
  sign(userId: string, sessionId: string, role: string): Promise<string> {
    const issuedAt = Math.floor(this.now() / 1000);
    return new SignJWT({ sid: sessionId, role })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_LIFE_SECONDS)
      .sign(this.key);
  }

  async verify(token: string): Promise<Bearer | undefined> {
    const bearer = this.verified.get(token) ?? (await this.read(token, this.now()));
    return bearer && bearer.expiresAt > this.now() ? bearer : undefined;
  }

  /** Whose a token was, however long ago it ran out. That lets nobody in by itself. */
  formerBearer(token: string): Promise<Bearer | undefined> {
    return this.read(token, 0);
  }

  /** Text followed by proof that this server wrote it, for this purpose. */
  seal(purpose: string, text: string): string {
    return `${text}.${createHmac('sha256', this.key).update(`${purpose}:${text}`).digest('base64url')}`;
  }

  unseal(purpose: string, sealed: string): string | undefined {
    const text = sealed.slice(0, sealed.lastIndexOf('.'));
    const [given, expected] = [Buffer.from(sealed), Buffer.from(this.seal(purpose, text))];
    return given.length === expected.length && timingSafeEqual(given, expected) ? text : undefined;
  }

  private async read(token: string, at: number): Promise<Bearer | undefined> {
    const options = { algorithms: ['HS256'], currentDate: new Date(at) };
    const verified = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, this.key, options).catch(
      () => undefined,
    );
    if (!verified) return undefined;
    const { sub, sid, exp } = verified.payload;
    const bearer = { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
    this.verified.set(token, bearer);
    return bearer;
  }
}
