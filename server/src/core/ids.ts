import { createHash } from 'node:crypto';

/** The same parts always name the same document, which is what makes a repeated call harmless. */
export function fixedId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
}
