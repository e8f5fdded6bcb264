import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The directory of public device data and case homes. Tests that need it are skipped without it. */
export const SHARED_DIR = process.env.SHARED_DIR;

export function getSharedPath(...segments: string[]) {
  return path.resolve(SHARED_DIR ?? '', ...segments);
}

export function listRealDumpPaths() {
  return readdirSync(getSharedPath('data/devices')).map((name) =>
    getSharedPath('data/devices', name),
  );
}

export function listCaseNames() {
  if (!SHARED_DIR) return [];
  return readdirSync(getSharedPath('cases'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}
