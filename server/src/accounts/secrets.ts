import { hash as hashOnce, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are random, so a fast hash is enough to keep a stolen database from yielding them. */
export function digest(text: string): string {
  return hashOnce('sha256', text, 'base64url');
}

/** Argon2id, at the library's default cost of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose accents.
  return hash(password.normalize('NFKC'));
}

/** Takes as long for an unknown member as for a known one. */
export async function isPassword(password: string, stored: string | undefined): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
