import {randomInt} from 'node:crypto';

/** Omits both characters of most look-alike pairs: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, and G and V. */
const CODE_ALPHABET = '34679ACDEFHJKMNPRTUWXY';
const CODE_LENGTH = 12;
const CODE_PATTERN = new RegExp(`^[A-Z\\d]{${CODE_LENGTH}}$`);

export function generateCode(): string {
  return Array.from({length: CODE_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Removes what a person may add when typing a code: lower case, spaces and hyphens. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

export function isWellFormedCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** In groups of four, as printed. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** The content of a sticker's QR code. */
export function createCodeUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/c/${code}`;
}
