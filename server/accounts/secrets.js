import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';

/** Argon2id with the library's defaults: 19 MiB and two passes. Keyboards differ in how they compose letters. */
export const hashSecret = (secret) => hash(secret.normalize('NFC'));

let decoy;

/** With no hash to check, it takes as long to say no, so that the time does not tell who has an account. */
export async function matchesSecret(secretHash, secret) {
  decoy ??= hashSecret(randomUUID());
  return verify(secretHash || (await decoy), secret.normalize('NFC'));
}
