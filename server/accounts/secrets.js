import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's equivalent scrypt costs. It takes just over 32 MB, which glibc hands back after
// each hash. It would keep a smaller block for good, in every thread.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY = 256 * 1024 * 1024;
const KEY_BYTES = 32;

// No 0, O, 1, I or L: the code is read off a terminal and typed on a phone.
const PAIRING_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY });

export const digest = (text) => hash('sha256', text, 'base64url');

export const randomSecret = (bytes) => randomBytes(bytes).toString('base64url');

/** The cost is stored with each hash, so it can be raised without locking anyone out. */
export async function hashPassword(password) {
  const salt = randomSecret(16);
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** With no stored hash it does the same work, so timing does not reveal who has an account. */
export async function passwordMatches(password, stored) {
  if (!stored) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, key] = stored.split('$');
  const attempt = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(attempt, Buffer.from(key, 'base64url'));
}

export function newPairingCode() {
  const pick = () => PAIRING_ALPHABET[randomInt(PAIRING_ALPHABET.length)];
  const half = () => Array.from({ length: 4 }, pick).join('');
  return `${half()}-${half()}`;
}

/** Case, spaces and the hyphen do not matter. */
export function pairingCodeMatches(typed, code) {
  const bare = (text) => Buffer.from(digest(text.toUpperCase().replace(/[\s-]/g, '')));
  return timingSafeEqual(bare(typed), bare(code));
}
