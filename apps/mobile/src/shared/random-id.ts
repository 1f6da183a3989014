import { getRandomValues } from 'expo-crypto';

/** Returns 128 random bits in hexadecimal. Unlike `randomUUID`, it also works on plain HTTP. */
export function createRandomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
