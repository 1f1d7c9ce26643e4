import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';
import type {Config} from '../../config.ts';

/** For guessable values such as codes and addresses, which a plain hash would not protect. */
export function calculateKeyedHash({authSecret}: Config, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('base64url');
}

/** Compares in constant time, so that the duration reveals nothing of `expected`. */
export function isEqualSecret(received: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', received, 'buffer'), hash('sha256', expected, 'buffer'));
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
