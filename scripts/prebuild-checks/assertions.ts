import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** White space between XML elements is ignored. */
export function assertIncludesAll(label: string, text: string, expectedParts: string[]): void {
  const compactText = text.replace(/>\s+</g, '><');
  const missingParts = expectedParts.filter((part) => !compactText.includes(part));
  assert.ok(missingParts.length === 0, `${label} lacks: ${missingParts.join(', ')}`);
}

export function assertFileIncludes(path: string, expectedParts: string[]): void {
  assertIncludesAll(path, readFileSync(path, 'utf8'), expectedParts);
}
