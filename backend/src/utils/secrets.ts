import { hash, randomBytes, randomInt } from 'node:crypto';

/** 128 random bits: a shareId, a viewerId or a claim. */
export function generateIdentifier(): string {
  return randomBytes(16).toString('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCheckDigits(): string {
  return String(randomInt(10_000)).padStart(4, '0');
}

/** Every secret has at least 128 random bits, so a fast, unsalted hash is sufficient. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
