import {createHmac, hash, randomBytes} from 'node:crypto';
import type {Config} from '../../config.ts';

/** For guessable values such as codes and addresses, which a plain hash would not protect. */
export function calculateKeyedHash({authSecret}: Config, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
