import { createHash, randomInt } from 'node:crypto';

/** Crockford's alphabet, which has no two signs that look alike. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const digestOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');

/** 120 random bits, as six groups of four signs. */
export function newCode(): string {
  const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 6 }, group).join('-');
}

export function hashCode(typed: string): string {
  const signs = typed.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return digestOf(signs.replaceAll('O', '0').replace(/[IL]/g, '1'));
}
