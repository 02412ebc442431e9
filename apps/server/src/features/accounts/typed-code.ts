import { randomInt } from 'node:crypto';
import { digest } from '../../digest';

// Crockford's base 32 leaves out the letters that are mistaken for digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A random code to read and type, such as `7KD-2XM`. */
export function newCode(groups: number, groupLength: number): string {
  const character = () => ALPHABET[randomInt(ALPHABET.length)];
  const group = () => Array.from({ length: groupLength }, character).join('');
  return Array.from({ length: groups }, group).join('-');
}

/** Forgives case, spacing and look-alikes. */
export function canonicalCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const hashRecoveryCode = (typed: string) => digest(canonicalCode(typed));

/** 100 random bits, which need no slow hash. */
export function newRecoveryCode() {
  const recoveryCode = newCode(5, 4);
  return { recoveryCode, recoveryCodeHash: hashRecoveryCode(recoveryCode) };
}
