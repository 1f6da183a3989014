import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH } from '@centrespot/domain/auth/one-time-code';
import { Semaphore } from 'es-toolkit/promise';

const KEY_BYTES = 32;

// A code has a million possible values, so a fast hash of it could be inverted at once.
const runScrypt = promisify<string, string, number, Buffer>(scrypt);
// Leaves two of libuv's four threads to compression and file reads while many users sign in.
const scryptSlots = new Semaphore(2);

async function deriveKey(code: string, salt: string): Promise<Buffer> {
  await scryptSlots.acquire();
  return runScrypt(code, salt, KEY_BYTES).finally(() => scryptSlots.release());
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Returns `salt.key`, both in base64url. */
export async function hashCode(code: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(code, salt);
  return `${salt}.${key.toString('base64url')}`;
}

export async function verifyCodeHash(code: string, codeHash: string): Promise<boolean> {
  const [salt = '', expectedKey = ''] = codeHash.split('.');
  return timingSafeEqual(await deriveKey(code, salt), Buffer.from(expectedKey, 'base64url'));
}
